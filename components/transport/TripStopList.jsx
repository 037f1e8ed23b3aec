import { isUpcoming } from '@kapualj/domain/transport';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Countdown } from './Countdown';
import { DepartureStatus } from './DepartureStatus';

function TimelineSegment({ color, isFirst, isLast }) {
  return (
    <View className="items-center">
      <View className="w-1 flex-1" style={!isFirst && { backgroundColor: color }} />
      <View className="h-4 w-4 rounded-full border-4 bg-card" style={{ borderColor: color }} />
      <View className="w-1 flex-1" style={!isLast && { backgroundColor: color }} />
    </View>
  );
}

export function TripStopList({ trip, boardingStop, now, isLive }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const stops = trip.stops.filter((stop) => isUpcoming(stop, now));
  return (
    <Card>
      <Text isHeading variant="eyebrow" className="mb-1">
        {t('transport.trip.nextStops')}
      </Text>
      {stops.length === 0 && <Text tone="muted">{t('transport.trip.finished')}</Text>}
      {stops.map((stop, index) => (
        <View accessible key={stop.id + stop.scheduledAt} className="flex-row gap-3">
          <TimelineSegment
            color={trip.route.color}
            isFirst={index === 0}
            isLast={index === stops.length - 1}
          />
          <View className={`flex-1 py-2 ${isLargeText ? '' : 'flex-row items-center gap-3'}`}>
            <View className={isLargeText ? 'gap-0.5' : 'flex-1 gap-0.5'}>
              {stop === boardingStop && <Badge label={t('transport.trip.yourStop')} />}
              <Text variant="label" weight={stop === boardingStop ? 'bold' : 'medium'}>
                {stop.name}
              </Text>
              <DepartureStatus departure={stop} isLive={isLive} />
            </View>
            <Countdown departure={stop} now={now} />
          </View>
        </View>
      ))}
    </Card>
  );
}
