import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PlaceDetail } from '../../components/places/PlaceDetail';
import { ErrorState } from '../../components/ui/ErrorState';
import { ResourceView } from '../../components/ui/ResourceView';
import { Screen } from '../../components/ui/Screen';
import { usePlaces } from '../../hooks/usePlaces';

const NOT_FOUND_ERROR = { code: 'not_found' };

export default function PlaceScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const resource = usePlaces();
  const place = resource.places.find((item) => item.id === id);
  if (place) return <PlaceDetail place={place} resource={resource} />;

  return (
    <Screen eyebrow={t('places.eyebrow')} title={t('places.title')} resource={resource}>
      <ResourceView resource={resource}>
        {() => <ErrorState error={NOT_FOUND_ERROR} feature="places" />}
      </ResourceView>
    </Screen>
  );
}
