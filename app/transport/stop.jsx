import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DepartureList } from '../../components/transport/DepartureList';
import { ExpandableAlert } from '../../components/transport/ExpandableAlert';
import { TransportAttribution } from '../../components/transport/TransportAttribution';
import { Card } from '../../components/ui/Card';
import { ErrorState } from '../../components/ui/ErrorState';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { useFavoriteStops } from '../../hooks/useFavoriteStops';
import { useDepartures } from '../../hooks/useTransport';

const MAX_DEPARTURE_COUNT = 25;

export default function StopScreen() {
  const { t } = useTranslation();
  const { id, name } = useLocalSearchParams();
  const departures = useDepartures(id);
  const { isFavorite, toggleFavorite } = useFavoriteStops();
  if (typeof id !== 'string' || typeof name !== 'string') return <Redirect href="/transport" />;

  const favoriteButton = (
    <IconButton
      icon={isFavorite(id) ? 'star' : 'star-outline'}
      label={t(isFavorite(id) ? 'transport.favorites.remove' : 'transport.favorites.add')}
      onPress={() => toggleFavorite({ id, name })}
    />
  );
  return (
    <Screen
      eyebrow={t('transport.stop.eyebrow')}
      title={name}
      actions={favoriteButton}
      resource={departures}
    >
      {departures.data?.alerts.map((alert) => (
        <ExpandableAlert key={alert.id} alert={alert} />
      ))}
      {departures.error ? (
        <ErrorState
          error={departures.error}
          feature="transport"
          onRetry={departures.refresh}
          isRetrying={departures.isRefreshing}
        />
      ) : (
        <Card padding="none" className="px-4 py-2.5">
          <DepartureList resource={departures} stopId={id} limit={MAX_DEPARTURE_COUNT} />
        </Card>
      )}
      <TransportAttribution />
    </Screen>
  );
}
