import { getLowestPriceHuf, isFreeEntry } from '@kapualj/domain/events';
import { formatInstant, formatPriceHuf } from '@kapualj/domain/format';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { formatEventSummary } from '../../utils/format-event';
import { Badge } from '../ui/Badge';
import { MediaCard } from '../ui/MediaCard';
import { RemoteImage } from '../ui/RemoteImage';
import { Text } from '../ui/Text';

export const EVENT_COVER = { gradient: 'purple', icon: 'calendar', iconSize: 48 };
const FEW_SEATS_COUNT = 20;

function getStatusBadge(t, event) {
  if (event.isCancelled)
    return { label: t('events.cancelled'), tone: 'danger', icon: 'close-circle' };
  if (event.status === 'sold_out') return { label: t('events.soldOut'), tone: 'muted' };
  const count = Math.min(
    event.remainingCount ?? Infinity,
    event.ticketTypes.reduce((total, { remainingCount }) => total + remainingCount, 0),
  );
  if (isFreeEntry(event) || count > FEW_SEATS_COUNT) return null;
  return { label: t('events.lastSeats', { count }), tone: 'warning' };
}

function getPriceLabel(t, event) {
  const priceHuf = getLowestPriceHuf(event);
  const price = formatPriceHuf(priceHuf);
  const hasHigherPrice = event.ticketTypes.some((ticketType) => ticketType.priceHuf > priceHuf);
  if (hasHigherPrice) return t('events.priceFrom', { price });
  return priceHuf > 0 ? price : null;
}

function DateTile({ instant }) {
  return (
    <View
      aria-hidden
      className="absolute left-3 top-3 min-w-14 items-center rounded-2xl bg-background px-2 py-1.5"
      style={{ pointerEvents: 'none' }}
    >
      <Text variant="title">{formatInstant(instant, 'd')}</Text>
      <Text variant="small">{formatInstant(instant, 'MMM').toUpperCase()}</Text>
    </View>
  );
}

export function EventCard({ event }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const summary = formatEventSummary(event);
  const priceLabel = getPriceLabel(t, event);
  const badge = getStatusBadge(t, event);
  const labelParts = [event.title, summary, priceLabel ?? t('events.free'), badge?.label];

  return (
    <MediaCard
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/events/${event.id}`)}
      contentClassName="gap-0.5 px-4 py-3"
      media={
        <>
          <RemoteImage url={event.thumbnailUrl} cover={EVENT_COVER} className="h-[140px]" />
          {!isLargeText && <DateTile instant={event.startsAt} />}
        </>
      }
    >
      <Text variant="heading">{event.title}</Text>
      <Text variant="caption">{summary}</Text>
      <View className="mt-1.5 flex-row flex-wrap items-center justify-between gap-2">
        {priceLabel ? (
          <Text variant="label" tone="accent">
            {priceLabel}
          </Text>
        ) : (
          <Badge label={t('events.free')} tone="success" />
        )}
        {badge && <Badge {...badge} />}
      </View>
    </MediaCard>
  );
}
