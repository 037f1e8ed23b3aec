import { formatTime } from '@kapualj/domain/format';
import { countTickets } from '@kapualj/domain/orders';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';

export function PendingOrderBanner({ order }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="accent"
      icon="hourglass"
      title={t('tickets.pending.title')}
      message={t('tickets.pending.message', {
        title: order.event.title,
        count: countTickets(order.items),
        time: formatTime(order.expiresAt),
      })}
      onPress={() => router.navigate(`/checkout/${order.id}`)}
    />
  );
}
