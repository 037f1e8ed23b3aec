import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { formatEventSummary } from '../../utils/format-event';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { TicketBadges, getTicketBadges } from './TicketBadges';

export function TicketCard({ ticket, isPast }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const summary = formatEventSummary(ticket.event);
  const name = `${ticket.ticketTypeName} · ${ticket.code}`;
  const badgeLabels = getTicketBadges(t, ticket, isPast).map(({ label }) => label);
  const isUsable = ticket.status === 'valid' && !isPast;

  return (
    <Card
      aria-label={[ticket.event.title, summary, name, ...badgeLabels].join(', ')}
      className="flex-row items-center gap-3"
      onPress={() => router.push(`/tickets/${ticket.id}`)}
    >
      {!isLargeText && <IconTile icon="qr-code" tone={isUsable ? 'purple' : 'muted'} size={56} />}
      <View className="flex-1 gap-0.5">
        <Text variant="label">{ticket.event.title}</Text>
        <Text variant="caption">{summary}</Text>
        <Text variant="caption" weight="bold" tone="text">
          {name}
        </Text>
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          <TicketBadges ticket={ticket} isPast={isPast} />
        </View>
      </View>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Card>
  );
}
