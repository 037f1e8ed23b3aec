import { SCALE_VALUES } from '@kapualj/domain/surveys';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function ScaleInput({ label, value, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <View role="radiogroup" aria-label={label} className="flex-row gap-2">
        {SCALE_VALUES.map((choice) => {
          const isChecked = choice === value;
          return (
            <Touchable
              key={choice}
              role="radio"
              aria-checked={isChecked}
              aria-label={t('surveys.scaleValue', { value: choice })}
              className={`min-h-12 flex-1 items-center justify-center rounded-2xl border ${isChecked ? 'border-primary bg-primary' : 'border-border bg-card'}`}
              onPress={() => onChange(choice)}
            >
              <Text variant="label" tone={isChecked ? 'white' : 'text'}>
                {choice}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Text variant="caption">{t('surveys.scaleHint')}</Text>
    </>
  );
}
