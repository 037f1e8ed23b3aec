import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceFilters } from '../../components/place-finder/PlaceFilters';
import { PlaceList } from '../../components/place-finder/PlaceList';
import { PlaceMap } from '../../components/place-finder/PlaceMap';
import { useLocateAction } from '../../components/place-finder/useLocateAction';
import { useConfig } from '../../hooks/useConfig';
import { useNow } from '../../hooks/useNow';
import { usePlaces } from '../../hooks/usePlaces';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { useRoadClosures } from '../../hooks/useRoadClosures';
import { useUserLocation } from '../../hooks/useUserLocation';
import { announceMessage } from '../../utils/accessibility';

const ANNOUNCEMENT_DELAY_MS = 700;

export default function MapScreen() {
  const { t } = useTranslation();
  const { placeId } = useLocalSearchParams();
  const navigation = useNavigation();
  const [isListShown, setIsListShown] = useState(false);
  const [selectedPlaceId, setSelectedPlaceId] = useState(null);
  const now = useNow();
  const resource = usePlaces();
  const closures = useRoadClosures(now);
  const district = useConfig().data?.district;
  const location = useUserLocation();
  const locateUser = useLocateAction(location, district);
  const origin = isListShown ? (location.position ?? district?.center) : null;
  const search = usePlaceSearch(resource.places, { origin, now });

  const linkedPlace = placeId ? resource.places.find(({ id }) => id === placeId) : undefined;
  const [shownLinkedPlace, setShownLinkedPlace] = useState();
  if (linkedPlace !== shownLinkedPlace) {
    setShownLinkedPlace(linkedPlace);
    if (linkedPlace) {
      search.clearFilters();
      setIsListShown(false);
      setSelectedPlaceId(placeId);
    }
  }
  useEffect(() => {
    // The parameter is used up, so that the same link works again later.
    if (linkedPlace) navigation.setParams({ placeId: undefined });
  }, [linkedPlace, navigation]);

  const total = search.results.length;
  const isFiltered = total < resource.places.length;
  useEffect(() => {
    if (!isFiltered && !isListShown) return undefined;
    const timer = setTimeout(
      announceMessage,
      ANNOUNCEMENT_DELAY_MS,
      t('map.resultCount', { total }),
    );
    return () => clearTimeout(timer);
  }, [total, isFiltered, isListShown, t]);

  const filterBar = (
    <PlaceFilters
      filters={search.filters}
      onChange={search.updateFilters}
      isListShown={isListShown}
      onToggleView={() => setIsListShown(!isListShown)}
    />
  );
  const viewProps = {
    resource,
    search,
    closures,
    location,
    now,
    filterBar,
    onLocatePress: locateUser,
  };
  return (
    <>
      {isListShown && <PlaceList {...viewProps} />}
      {/* The map stays mounted behind the list, to keep its position. */}
      <PlaceMap
        {...viewProps}
        isHidden={isListShown}
        boundary={district?.boundary}
        linkedPlace={linkedPlace}
        selectedPlaceId={selectedPlaceId}
        onSelect={setSelectedPlaceId}
        onShowList={() => setIsListShown(true)}
      />
    </>
  );
}
