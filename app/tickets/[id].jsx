import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SignInNotice } from '../../components/tickets/SignInNotice';
import { TicketPager } from '../../components/tickets/TicketPager';
import { NearbyDepartures } from '../../components/transport/NearbyDepartures';
import { EmptyState } from '../../components/ui/EmptyState';
import { Icon } from '../../components/ui/Icon';
import { MenuRow } from '../../components/ui/MenuRow';
import { ResourceView } from '../../components/ui/ResourceView';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/SessionContext';
import { useRaisedBrightness } from '../../hooks/useRaisedBrightness';
import { useTickets } from '../../hooks/useTickets';

export default function TicketScreen() {
  const { t } = useTranslation();
  const { isSignedIn } = useSession();
  const resource = useTickets();
  const [ticketId, setTicketId] = useState(useLocalSearchParams().id);
  const allTickets = resource.data?.items ?? [];
  const ticket = allTickets.find(({ id }) => id === ticketId);
  const tickets = allTickets.filter(({ orderId }) => orderId === ticket?.orderId);
  const index = tickets.indexOf(ticket);
  useRaisedBrightness(Boolean(ticket) && ticket.status !== 'void');

  const status = isSignedIn ? (
    <ResourceView resource={resource}>
      {() =>
        !ticket && <EmptyState icon="ticket" {...t('tickets.missing', { returnObjects: true })} />
      }
    </ResourceView>
  ) : (
    <SignInNotice />
  );
  if (!ticket) return <Screen title={t('tickets.viewTitle')}>{status}</Screen>;

  return (
    <Screen eyebrow={`${index + 1} / ${tickets.length}`} title={t('tickets.viewTitle')}>
      <TicketPager
        tickets={tickets}
        index={index}
        onIndexChange={(nextIndex) => setTicketId(tickets[nextIndex].id)}
      />
      {ticket.status === 'valid' && (
        <View className="flex-row items-center justify-center gap-1.5">
          <Icon name="cloud-done-outline" size={18} tone="muted" />
          <Text variant="caption">{t('tickets.availableOffline')}</Text>
        </View>
      )}
      {status}
      <NearbyDepartures position={ticket.event.place} />
      <MenuRow
        icon="calendar"
        tone="purple"
        label={t('events.detailTitle')}
        onPress={() => router.navigate(`/events/${ticket?.eventId}`)}
      />
    </Screen>
  );
}
