import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Text } from '../ui/Text';

/** Radio buttons whose value is an option, or with `isMultiple` checkboxes whose value is a list. */
export function OptionsInput({ label, options, isMultiple, value, onChange }) {
  const { t } = useTranslation();
  const isChecked = (option) => [value].flat().includes(option);
  const toggleOption = (toggled) =>
    options.filter((option) => isChecked(option) !== (option === toggled));
  return (
    <>
      {isMultiple && <Text variant="caption">{t('surveys.multipleHint')}</Text>}
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} className="gap-2">
        {options.map((option) => (
          <ChoiceRow
            key={option}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option}
            isChecked={isChecked(option)}
            onPress={() => onChange(isMultiple ? toggleOption(option) : option)}
          />
        ))}
      </View>
    </>
  );
}
