import {
  getSearchTerms,
  matchesSearchTerms,
  normalizeSearchText,
} from '@kapualj/domain/search-text';
import { searchStreets } from '@kapualj/domain/streets';
import { useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { usePlaces } from '../../hooks/usePlaces';
import { announceMessage } from '../../utils/accessibility';
import { Card } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';

// Of streets and of places: as many as fit above the keyboard.
const MAX_RESULT_COUNT = 3;

function useLocationResults(streets, query) {
  const { places } = usePlaces();
  const placeNames = places.map(({ name }) => normalizeSearchText(name));
  const terms = getSearchTerms(query);
  if (terms.length === 0) return null;
  const streetResults = searchStreets(streets ?? [], query)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ label, position }) => ({
      icon: 'trail-sign',
      title: label,
      ...position,
      address: label,
    }));
  const placeResults = places
    .filter((place, index) => matchesSearchTerms(placeNames[index], terms))
    .slice(0, MAX_RESULT_COUNT)
    .map(({ name, lat, lon, address }) => ({
      icon: 'business',
      title: name,
      subtitle: address,
      lat,
      lon,
      address,
    }));
  return [...streetResults, ...placeResults];
}

/** Finds a location by street or place name, without the map. Calls `onSelect({lat, lon, address})`. */
export function LocationSearch({ streets, onSelect }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const results = useLocationResults(streets, useDeferredValue(query));
  const summary = results && t('reports.location.resultCount', { count: results.length });
  useEffect(() => {
    if (summary) announceMessage(summary);
  }, [summary]);

  function selectLocation(location) {
    setQuery('');
    Keyboard.dismiss();
    onSelect(location);
  }

  return (
    <>
      <SearchField label={t('reports.location.search')} value={query} onChangeText={setQuery} />
      {results && (
        <Card padding="small" className="gap-2">
          {results.length === 0 && <Text tone="muted">{summary}</Text>}
          {results.map(({ icon, title, subtitle, ...location }, index) => (
            <InfoRow
              key={index}
              icon={icon}
              title={title}
              subtitle={subtitle}
              onPress={() => selectLocation(location)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
