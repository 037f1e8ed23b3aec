import { MAX_TEXT_ANSWER_LENGTH } from '@kapualj/domain/survey-answers';
import { hasOptions } from '@kapualj/domain/surveys';
import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { focusElement } from '../../utils/accessibility';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { OptionsInput } from './OptionsInput';
import { ScaleInput } from './ScaleInput';

/** Must be a direct child of the scroll view in `scrollRef`, to which its offset is relative. */
export function QuestionField({ control, question, number, scrollRef, onChange }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: question.id });
  const { ref: setFocusHandle, value, onChange: setValue } = field;
  const headingRef = useRef(null);
  const offsetRef = useRef(0);
  const { kind, text, options, required } = question;
  const errorMessage = fieldState.error && t(`surveys.errors.${fieldState.error.message}`);

  // react-hook-form focuses the first invalid field through this handle.
  useImperativeHandle(setFocusHandle, () => ({
    focus() {
      scrollRef.current?.scrollTo({ y: offsetRef.current, animated: false });
      focusElement(headingRef.current);
    },
  }));

  function changeValue(newValue) {
    // Pressing the selected choice again withdraws an optional answer.
    setValue(newValue === value && !required && kind !== 'text' ? null : newValue);
    onChange();
  }

  return (
    <View
      className="mt-2 gap-2"
      onLayout={({ nativeEvent }) => void (offsetRef.current = nativeEvent.layout.y)}
    >
      <Text ref={headingRef} isHeading variant="heading">
        {`${number}. ${text}`}
        {required && <Text variant="caption">{` ${t('surveys.required')}`}</Text>}
      </Text>
      {kind === 'text' ? (
        <TextField
          multiline
          isLabelHidden
          label={text}
          placeholder={t('surveys.textPlaceholder')}
          hint={t('surveys.textHint', { length: value?.length ?? 0, max: MAX_TEXT_ANSWER_LENGTH })}
          error={errorMessage}
          maxLength={MAX_TEXT_ANSWER_LENGTH}
          value={String(value ?? '')}
          onChangeText={changeValue}
        />
      ) : (
        <FieldError message={errorMessage} />
      )}
      {kind === 'scale' && <ScaleInput label={text} value={value} onChange={changeValue} />}
      {hasOptions(question) && (
        <OptionsInput
          label={text}
          options={options}
          isMultiple={kind === 'multi'}
          value={value}
          onChange={changeValue}
        />
      )}
    </View>
  );
}
