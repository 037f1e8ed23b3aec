import { useId } from 'react';
import { View } from 'react-native';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput } from './TextInput';

/** A labelled input with an `error` text and a `hint` below it. Other props go to the input. */
export function TextField({ label, isLabelHidden, hint, error, ...props }) {
  const errorId = useId();
  const heightClass = props.multiline ? 'min-h-28' : 'min-h-[52px]';
  const borderClass = error ? 'border-danger' : 'border-outline focus:border-primary';
  return (
    <View className="gap-1.5">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error ? errorId : undefined}
        accessibilityHint={error || hint}
        // iOS scrolls a multi-line input clear of the keyboard only if the input itself cannot scroll.
        scrollEnabled={!props.multiline}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={`rounded-2xl border bg-card px-4 py-3 ${heightClass} ${borderClass}`}
        {...props}
      />
      <FieldError id={errorId} message={error} />
      {hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
