import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { announceMessage } from '../../utils/accessibility';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function Stepper({ label, value, min = 0, max, onChange }) {
  const { t } = useTranslation();

  function changeValue(nextValue) {
    onChange(nextValue);
    announceMessage(`${label}: ${nextValue}`);
  }

  return (
    <View role="group" aria-label={label} className="flex-row items-center gap-1">
      <IconButton
        isCompact
        icon="remove"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="heading" className="min-w-6 text-center">
        {value}
      </Text>
      <IconButton
        isCompact
        icon="add"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}
