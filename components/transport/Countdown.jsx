import { formatTime } from '@kapualj/domain/format';
import { getMinutesUntil } from '@kapualj/domain/transport';
import { useTranslation } from 'react-i18next';
import { Text } from '../ui/Text';

/** The minutes until `departure`, or its struck-out time if it is cancelled. */
export function Countdown({ departure, now }) {
  const { t } = useTranslation();
  const minutes = getMinutesUntil(departure, now);
  if (departure.isCancelled) {
    return (
      <Text tone="muted" style={{ flexShrink: 0, textDecorationLine: 'line-through' }}>
        {formatTime(departure.scheduledAt)}
      </Text>
    );
  }
  return (
    <Text variant="heading" style={{ flexShrink: 0 }}>
      {minutes || t('transport.departures.now')}
      {minutes > 0 && <Text variant="caption">{` ${t('transport.departures.minutes')}`}</Text>}
    </Text>
  );
}
