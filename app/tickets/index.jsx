import { hasEventEnded } from '@kapualj/domain/events';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingOrderBanner } from '../../components/checkout/PendingOrderBanner';
import { RefundBanner } from '../../components/tickets/RefundBanner';
import { SignInNotice } from '../../components/tickets/SignInNotice';
import { TicketCard } from '../../components/tickets/TicketCard';
import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListScreen } from '../../components/ui/ListScreen';
import { Screen } from '../../components/ui/Screen';
import { useSession } from '../../context/SessionContext';
import { useNow } from '../../hooks/useNow';
import { useOrders } from '../../hooks/useOrders';
import { useTickets } from '../../hooks/useTickets';

// These refunds void no ticket, so no ticket shows them.
const ORDER_REFUND_REASONS = ['late_payment', 'duplicate_payment', 'wrong_amount'];

export default function TicketsScreen() {
  const { t } = useTranslation();
  const { user, isExpired } = useSession();
  const tickets = useTickets();
  const { orders, pendingOrders, refresh: refreshOrders } = useOrders();
  const now = useNow();
  const [tabName, setTabName] = useState('upcoming');
  const isPast = tabName === 'past';
  const isInTab = ({ event }) => hasEventEnded(event, now) === isPast;
  const header = { eyebrow: t('tickets.eyebrow'), title: t('tickets.title') };

  if (!user) {
    return (
      <Screen {...header}>
        <SignInNotice />
      </Screen>
    );
  }

  const items = (tickets.data?.items ?? []).filter(isInTab);
  const refundedOrders = orders.filter(
    (order) => ORDER_REFUND_REASONS.includes(order.refundReason) && isInTab(order),
  );
  const resource = {
    ...tickets,
    isOffline: tickets.isOffline && !isExpired,
    refresh: () => Promise.all([tickets.refresh(), refreshOrders()]),
  };
  const browseAction = {
    label: t('tickets.browseEvents'),
    onPress: () => router.dismissTo('/events'),
  };

  return (
    <ListScreen
      {...header}
      resource={resource}
      items={isPast ? [...items].reverse() : items}
      renderItem={(ticket) => <TicketCard ticket={ticket} isPast={isPast} />}
      estimatedItemSize={140}
      empty={
        <EmptyState
          icon="ticket"
          tone="purple"
          {...t(`tickets.empty.${tabName}`, { returnObjects: true })}
          action={!isPast && browseAction}
        />
      }
    >
      <ChipRow isWrapped>
        {['upcoming', 'past'].map((name) => (
          <Chip
            key={name}
            label={t(`tickets.${name}`)}
            isSelected={name === tabName}
            onPress={() => setTabName(name)}
          />
        ))}
      </ChipRow>
      {tickets.data && <SignInNotice />}
      {!isPast && pendingOrders.map((order) => <PendingOrderBanner key={order.id} order={order} />)}
      {refundedOrders.map((order) => (
        <RefundBanner key={order.id} order={order} />
      ))}
    </ListScreen>
  );
}
