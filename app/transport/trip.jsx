import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ExpandableAlert } from '../../components/transport/ExpandableAlert';
import { TransportAttribution } from '../../components/transport/TransportAttribution';
import { TripMap } from '../../components/transport/TripMap';
import { TripStopList } from '../../components/transport/TripStopList';
import { TripSummary } from '../../components/transport/TripSummary';
import { ResourceView } from '../../components/ui/ResourceView';
import { Screen } from '../../components/ui/Screen';
import { useTrip } from '../../hooks/useTransport';

export default function TripScreen() {
  const { t } = useTranslation();
  const { tripId, serviceDate, stopId } = useLocalSearchParams();
  const resource = useTrip(tripId, serviceDate);
  const { data: trip, now, isLive } = resource;
  const platformIds = String(stopId).split(',');
  const boardingStop = trip?.stops.find(({ id }) => platformIds.includes(id));

  return (
    <Screen eyebrow={t('transport.eyebrow')} title={t('transport.trip.title')}>
      {trip ? (
        <>
          <TripSummary trip={trip} now={now} isLive={isLive} />
          <TripMap trip={trip} boardingStop={boardingStop} />
          {trip.alerts.map((alert) => (
            <ExpandableAlert key={alert.id} alert={alert} />
          ))}
          <TripStopList trip={trip} boardingStop={boardingStop} now={now} isLive={isLive} />
          <TransportAttribution />
        </>
      ) : (
        <ResourceView resource={resource} feature="transport" />
      )}
    </Screen>
  );
}
