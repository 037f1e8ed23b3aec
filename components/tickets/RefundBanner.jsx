import { formatPriceHuf } from '@kapualj/domain/format';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';

export function RefundBanner({ order: { event, totalHuf, refundStatus, refundReason } }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="cash"
      tone={refundStatus === 'succeeded' ? 'success' : 'warning'}
      title={`${t(`tickets.refundStatus.${refundStatus}`)}: ${formatPriceHuf(totalHuf)}`}
      message={`${event.title} · ${t(`tickets.refundReason.${refundReason}`)}`}
    />
  );
}
