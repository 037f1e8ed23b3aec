import { formatDistance } from '@kapualj/domain/format';
import { View } from 'react-native';
import { useDepartures } from '../../hooks/useTransport';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DepartureList } from './DepartureList';
import { openStop } from './open-stop';

/** A stop's next departures. Its name opens all of them. */
export function StopCard({ stop, heading }) {
  const departures = useDepartures(stop.id);
  return (
    <Card padding="none" className="px-4 pb-2.5 pt-1">
      {heading && (
        <Text isHeading variant="eyebrow" className="mt-3">
          {heading}
        </Text>
      )}
      <Touchable
        className="mb-1.5 min-h-11 flex-row items-center gap-1 border-b border-border py-2"
        onPress={() => openStop(stop)}
      >
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label">{stop.name}</Text>
          {stop.distanceMeters !== undefined && (
            <Text variant="caption">{formatDistance(stop.distanceMeters)}</Text>
          )}
        </View>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </Touchable>
      <DepartureList resource={departures} stopId={stop.id} />
    </Card>
  );
}
