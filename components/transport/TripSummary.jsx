import { isDataLive } from '@kapualj/domain/transport';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDataAge } from '../../utils/format-data-age';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { RouteBadge } from './RouteBadge';
import { StaleDataNotice } from './StaleDataNotice';

function TrackingBadge({ vehicle, now }) {
  const { t } = useTranslation();
  if (!vehicle) return <Badge tone="muted" label={t('transport.trip.untracked')} />;
  if (isDataLive(vehicle.updatedAt, now)) {
    return <Badge tone="success" icon="radio" label={t('transport.trip.live')} />;
  }
  const age = formatDataAge(vehicle.updatedAt, now);
  return <Badge tone="warning" icon="time" label={t('transport.trip.positionAge', { age })} />;
}

export function TripSummary({ trip: { route, headsign, vehicle, fetchedAt }, now, isLive }) {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <RouteBadge route={route} />
        <Text isHeading variant="heading">
          {headsign}
        </Text>
      </View>
      {isLive ? (
        <TrackingBadge vehicle={vehicle} now={now} />
      ) : (
        <StaleDataNotice fetchedAt={fetchedAt} now={now} />
      )}
    </View>
  );
}
