import { formatDateTime } from '@kapualj/domain/format';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { openMessage } from '../../services/inbox';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { getKindStyle } from './notification-styles';

export function MessageCard({ message }) {
  const { t } = useTranslation();
  const services = useServices();
  const { isLargeText } = useTheme();
  const { kind, title, body, isRead } = message;
  const unreadLabel = !isRead && t('notifications.inbox.unread');
  const time = formatDateTime(message.createdAt);
  return (
    <Card
      aria-label={[title, body, unreadLabel, time].filter(Boolean).join(', ')}
      className="flex-row items-start gap-3.5"
      onPress={() => openMessage(services, message)}
    >
      {!isLargeText && <IconTile {...getKindStyle(kind)} />}
      <View className="flex-1 gap-1">
        <Text variant="label">{title}</Text>
        <Text tone="muted">{body}</Text>
        <View className="flex-row flex-wrap items-center gap-2">
          {unreadLabel && <Badge label={unreadLabel} />}
          <Text variant="caption">{time}</Text>
        </View>
      </View>
    </Card>
  );
}
