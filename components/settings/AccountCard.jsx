import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Avatar } from './Avatar';

export function AccountCard({ user, title, subtitle, onPress }) {
  const { isLargeText } = useTheme();
  return (
    <Card accessible className="flex-row items-center gap-3.5" onPress={onPress}>
      {!isLargeText && <Avatar name={user?.displayName} />}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="caption">{subtitle}</Text>
      </View>
      {onPress && <Icon name="chevron-forward" size={16} tone="muted" />}
    </Card>
  );
}
