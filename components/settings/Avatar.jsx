import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const getInitials = (name) =>
  name
    .split(/\s+/)
    .map((word) => word.match(/\p{L}/u)?.[0] ?? '')
    .filter(Boolean)
    .slice(0, 2)
    .join('')
    .toUpperCase();

export function Avatar({ name = '' }) {
  const initials = getInitials(name);
  return (
    <View
      aria-hidden
      className="min-h-12 min-w-12 items-center justify-center rounded-full bg-primary px-1.5"
    >
      {initials ? (
        <Text variant="label" tone="white">
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={22} tone="white" />
      )}
    </View>
  );
}
