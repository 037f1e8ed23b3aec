import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { ResourceView } from '../ui/ResourceView';
import { SectionHeading } from '../ui/SectionHeading';
import { Skeleton } from '../ui/Skeleton';
import { AlertBanner } from './AlertBanner';
import { LocationPrompt } from './LocationPrompt';
import { StopCard } from './StopCard';

const STOP_CARD_HEIGHT = 230;

const renderStops = (stops) => stops.map((stop) => <StopCard key={stop.id} stop={stop} />);

/** Alerts, favourite stops and nearby stops. `overview` is the result of `useStopOverview`. */
export function StopOverview({
  overview: { location, favoriteStops, nearbyStops, nearbyResource },
}) {
  const { t } = useTranslation();
  const hasFavorites = favoriteStops.length > 0;
  const emptyState = (
    <EmptyState
      icon="bus"
      title={t('transport.nearby.emptyTitle')}
      message={t('transport.nearby.emptyMessage')}
    />
  );
  return (
    <>
      <AlertBanner />
      {hasFavorites && <SectionHeading>{t('transport.favorites.heading')}</SectionHeading>}
      {renderStops(favoriteStops)}
      {hasFavorites && nearbyStops.length > 0 && (
        <SectionHeading>{t('transport.nearby.heading')}</SectionHeading>
      )}
      {location.position ? (
        <ResourceView
          resource={nearbyResource}
          feature="transport"
          skeleton={<Skeleton count={2} height={STOP_CARD_HEIGHT} />}
        >
          {() => (nearbyResource.stops.length > 0 ? renderStops(nearbyStops) : emptyState)}
        </ResourceView>
      ) : (
        <LocationPrompt location={location} />
      )}
    </>
  );
}
