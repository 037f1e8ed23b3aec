import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { announceMessage } from '../../utils/accessibility';
import { RefundBanner } from '../tickets/RefundBanner';
import { EmptyState } from '../ui/EmptyState';
import { OrderSummary } from './OrderSummary';

/** An order that expired, was abandoned or was refunded. */
export function ClosedOrder({ order }) {
  const { t } = useTranslation();
  const reason = order.event.isCancelled ? 'cancelled' : order.status;
  const { title, message } = t(`tickets.checkout.closed.${reason}`, { returnObjects: true });
  useEffect(() => void announceMessage(title), [title]);

  return (
    <>
      <EmptyState
        icon="hourglass"
        tone="warning"
        title={title}
        message={message}
        action={{
          label: t('tickets.checkout.toEvent'),
          onPress: () => router.dismissTo(`/events/${order.eventId}`),
        }}
      />
      {order.refundStatus && <RefundBanner order={order} />}
      <OrderSummary order={order} />
    </>
  );
}
