import { router } from 'expo-router';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { formatEventDate } from '../../utils/format-event';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { TicketBadges } from './TicketBadges';

export function TicketCard({ ticket, isPast }) {
  const { isLargeText } = useTheme();
  const name = `${ticket.ticketTypeName} · ${ticket.code}`;
  const isUsable = ticket.status === 'valid' && !isPast;

  return (
    <Card
      className="flex-row items-center gap-3"
      onPress={() => router.navigate(`/tickets/${ticket.id}`)}
    >
      {!isLargeText && <IconTile icon="qr-code" tone={isUsable ? 'purple' : 'muted'} size={56} />}
      <View className="flex-1 gap-0.5">
        <Text variant="label">{ticket.event.title}</Text>
        <Text variant="caption">{`${formatEventDate(ticket.event)}\n${ticket.event.place.name}`}</Text>
        <Text variant="caption" weight="bold" tone="text">
          {name}
        </Text>
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          <TicketBadges ticket={ticket} isPast={isPast} />
        </View>
      </View>
      {!isLargeText && <Icon name="chevron-forward" size={16} tone="muted" />}
    </Card>
  );
}
