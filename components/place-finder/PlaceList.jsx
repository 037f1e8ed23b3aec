import { getDistanceMeters } from '@kapualj/domain/geo';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PlaceRow } from '../places/PlaceRow';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListScreen } from '../ui/ListScreen';
import { Text } from '../ui/Text';

/** Everything that the map shows, as text: the closures in force and the places by distance. */
export function PlaceList({ resource, search, closures, location, now, filterBar, onLocatePress }) {
  const { t } = useTranslation();
  const { position, status } = location;
  const { results, filters, clearFilters } = search;
  const emptyProps =
    resource.places.length === 0
      ? { title: t('map.empty.noPlaces') }
      : {
          title: t('map.empty.title'),
          message: t('map.empty.message'),
          action: { label: t('map.empty.action'), onPress: clearFilters },
        };
  return (
    <ListScreen
      eyebrow={t('map.eyebrow')}
      title={t('map.title')}
      resource={resource}
      items={results}
      estimatedItemSize={92}
      renderItem={(place) => (
        <PlaceRow
          place={place}
          now={now}
          distanceMeters={position && getDistanceMeters(position, place)}
        />
      )}
      empty={<EmptyState icon="search" {...emptyProps} />}
    >
      {filterBar}
      {!filters.query &&
        closures.map(({ id, title }) => (
          <Banner
            key={id}
            title={t('map.closure')}
            message={title}
            onPress={() => router.push(`/news/${id}`)}
          />
        ))}
      {results.length > 0 && (
        <Text variant="caption">
          {t(position ? 'map.sortedFromUser' : 'map.sortedFromCenter', { total: results.length })}
        </Text>
      )}
      {results.length > 1 && status === 'undetermined' && (
        <Button
          isCompact
          variant="secondary"
          icon="locate"
          label={t('map.sortFromUser')}
          onPress={onLocatePress}
        />
      )}
    </ListScreen>
  );
}
