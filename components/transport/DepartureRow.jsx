import { router } from 'expo-router';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Countdown } from './Countdown';
import { DepartureStatus } from './DepartureStatus';
import { RouteBadge } from './RouteBadge';

/** Opens the trip, unless it is cancelled and so has no vehicle to follow. */
export function DepartureRow({ departure, stopId, now, isLive }) {
  const { isLargeText } = useTheme();
  const { tripId, serviceDate, route, headsign, isCancelled } = departure;
  const rowClass = `min-h-11 flex-row items-center justify-between gap-x-3 py-2 ${isLargeText ? 'flex-wrap' : ''}`;
  const countdown = <Countdown departure={departure} now={now} />;
  const content = (
    <>
      <RouteBadge route={route} />
      {isLargeText && countdown}
      <View className={isLargeText ? 'w-full' : 'flex-1'}>
        <Text variant="label" weight="medium">
          {headsign}
        </Text>
        <DepartureStatus departure={departure} isLive={isLive} />
      </View>
      {!isLargeText && countdown}
    </>
  );
  if (isCancelled) {
    return (
      <View accessible className={rowClass}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      className={rowClass}
      onPress={() =>
        router.navigate({ pathname: '/transport/trip', params: { tripId, serviceDate, stopId } })
      }
    >
      {content}
    </Touchable>
  );
}
