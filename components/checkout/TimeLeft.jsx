import { ORDER_TIMEOUT_MS } from '@kapualj/domain/orders';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { Card } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { ProgressBar } from '../ui/ProgressBar';

const WARNING_THRESHOLD_MS = 120_000;

/** Informative only: the device's clock may be wrong, so the server decides when an order expires. */
export function TimeLeft({ expiresAt }) {
  const { t } = useTranslation();
  const now = useNow(1000);
  const remainingMs = Math.max(0, Math.min(new Date(expiresAt) - now, ORDER_TIMEOUT_MS));
  const time = new Date(remainingMs).toISOString().slice(14, 19);
  return (
    <Card className="gap-3">
      <InfoRow
        accessible
        role="timer"
        icon="hourglass"
        tone={remainingMs < WARNING_THRESHOLD_MS ? 'warning' : 'accent'}
        title={`${t('tickets.checkout.timeLeft')}: ${time}`}
        subtitle={t('tickets.checkout.reservation')}
      />
      <ProgressBar
        label={t('tickets.checkout.timeLeft')}
        value={remainingMs}
        max={ORDER_TIMEOUT_MS}
      />
    </Card>
  );
}
