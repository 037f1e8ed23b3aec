import { formatPriceHuf } from '@kapualj/domain/format';
import { View } from 'react-native';
import { Text } from '../ui/Text';

export function RateStrip({ rates }) {
  return (
    <>
      <View className="h-px bg-white opacity-25" />
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
        {rates.map(({ currency, huf }) => (
          <Text key={currency} variant="caption" tone="white">
            {currency}{' '}
            <Text variant="caption" tone="white" weight="bold">
              {formatPriceHuf(huf, 2)}
            </Text>
          </Text>
        ))}
      </View>
    </>
  );
}
