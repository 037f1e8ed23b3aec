import { isUpcoming } from '@kapualj/domain/transport';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../utils/error-message';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { DepartureRow } from './DepartureRow';
import { StaleDataNotice } from './StaleDataNotice';

const SKELETON_ROW_HEIGHT = 44;

function Message({ children }) {
  return (
    <Text variant="caption" className="py-2">
      {children}
    </Text>
  );
}

/** The first `limit` upcoming departures of `resource`, the result of `useDepartures(stopId)`. */
export function DepartureList({ resource: { data, error, now, isLive }, stopId, limit = 3 }) {
  const { t } = useTranslation();
  if (error) return <Message>{getErrorMessage(error, 'transport')}</Message>;
  if (!data) return <Skeleton height={SKELETON_ROW_HEIGHT} />;
  const departures = data.items.filter((departure) => isUpcoming(departure, now)).slice(0, limit);
  return (
    <View>
      {!isLive && (
        <View className="py-1">
          <StaleDataNotice fetchedAt={data.fetchedAt} now={now} />
        </View>
      )}
      {departures.map((departure) => (
        <DepartureRow
          key={departure.tripId + departure.scheduledAt}
          departure={departure}
          stopId={stopId}
          now={now}
          isLive={isLive}
        />
      ))}
      {departures.length === 0 && (
        <Message>
          {t(isLive ? 'transport.departures.empty' : 'transport.departures.expired')}
        </Message>
      )}
    </View>
  );
}
