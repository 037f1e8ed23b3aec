import { View } from 'react-native';
import { Text } from '../ui/Text';

export function RouteBadge({ route: { name, color, textColor } }) {
  return (
    <View
      className="min-w-[46px] items-center rounded-lg px-2 py-1"
      style={{ backgroundColor: color }}
    >
      <Text variant="label" style={{ color: textColor }}>
        {name}
      </Text>
    </View>
  );
}

export function RouteBadgeRow({ routes }) {
  if (routes.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {routes.map((route, index) => (
        <RouteBadge key={index} route={route} />
      ))}
    </View>
  );
}
