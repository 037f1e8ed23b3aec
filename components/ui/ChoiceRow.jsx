import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
};

/** One option with the `role` 'radio' or 'checkbox'. Radios belong in a labelled 'radiogroup'. */
export function ChoiceRow({ role = 'radio', label, description, isChecked, trailing, ...props }) {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      aria-label={description ? `${label}, ${description}` : label}
      className={`min-h-[52px] flex-row items-center gap-3 rounded-2xl border bg-card px-4 py-2.5 ${isChecked ? 'border-primary' : 'border-border'}`}
      {...props}
    >
      <Icon
        name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
        size={24}
        tone={isChecked ? 'accent' : 'muted'}
      />
      <View className="flex-1">
        <Text weight="medium">{label}</Text>
        {description && <Text variant="caption">{description}</Text>}
      </View>
      {trailing}
    </Touchable>
  );
}
