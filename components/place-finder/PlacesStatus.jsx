import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../utils/error-message';
import { Banner } from '../ui/Banner';
import { OfflineBanner } from '../ui/OfflineBanner';

/** The places' loading, error and offline states, small enough to float over the map. */
export function PlacesStatus({ resource }) {
  const { t } = useTranslation();
  const { data, error, isOffline, refresh } = resource;
  if (data) return isOffline ? <OfflineBanner resource={resource} /> : null;
  if (!error) return <Banner tone="accent" icon="hourglass" message={t('map.loadingPlaces')} />;
  return (
    <Banner
      icon="cloud-offline"
      actionIcon="refresh"
      title={t('map.placesFailed')}
      message={getErrorMessage(error)}
      onPress={() => refresh()}
    />
  );
}
