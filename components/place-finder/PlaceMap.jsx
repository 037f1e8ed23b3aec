import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DistrictMap } from '../map/DistrictMap';
import { SCREEN_GAP, SCREEN_PADDING, useBottomInset } from '../ui/layout';
import { toClosureLine, toClosureMarker, toPlaceMarker } from './map-features';
import { PlacesStatus } from './PlacesStatus';
import { SearchSummary } from './SearchSummary';
import { SelectedPlaceCard } from './SelectedPlaceCard';
import { SharedAddressSheet } from './SharedAddressSheet';
import { STREET_ZOOM, usePlaceMapCamera } from './usePlaceMapCamera';
import { useShownSearch } from './useShownSearch';

const FILTER_BAR_HEIGHT = 116;
const ESTIMATED_CARD_HEIGHT = 138;
const OVERLAY_STYLE = {
  position: 'absolute',
  left: 0,
  right: 0,
  zIndex: 1,
  gap: SCREEN_GAP,
  paddingHorizontal: SCREEN_PADDING,
};

// On iOS, `display: none` destroys the native views, and Skia's comes back without its picture.
const HIDDEN_STYLE = Platform.select({
  web: { display: 'none' },
  default: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
});

export function PlaceMap({
  resource,
  search,
  closures,
  location,
  now,
  filterBar,
  isHidden,
  ...props
}) {
  const { boundary, linkedPlace, selectedPlaceId, onSelect, onShowList, onLocatePress } = props;
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const [cardHeight, setCardHeight] = useState(ESTIMATED_CARD_HEIGHT);
  const [address, setAddress] = useState(null);
  const [sharedAddressIds, setSharedAddressIds] = useState([]);

  const query = search.filters.query.trim();
  const shownSearch = useShownSearch({ query, results: search.results, isHidden });
  const { results } = shownSearch;
  const lines = useMemo(() => closures.map(toClosureLine), [closures]);
  const markers = useMemo(
    () => [...results.map(toPlaceMarker), ...lines.map(toClosureMarker)],
    [results, lines],
  );
  const selectedPlace = selectedPlaceId && results.find(({ id }) => id === selectedPlaceId);
  const mapRef = usePlaceMapCamera({
    ...shownSearch,
    linkedPlace,
    boundary,
    userPosition: location.position,
  });

  function selectPlace(placeId) {
    Keyboard.dismiss();
    onSelect(placeId);
  }

  function showAddress(position) {
    selectPlace(null);
    setAddress({ query, position });
    mapRef.current?.showPosition(position, STREET_ZOOM + 1);
  }

  return (
    <View
      role="main"
      className="flex-1 bg-background"
      aria-hidden={isHidden}
      collapsable={false}
      style={isHidden ? HIDDEN_STYLE : undefined}
    >
      <View pointerEvents="box-none" style={{ ...OVERLAY_STYLE, top, paddingTop: 14 }}>
        <View
          accessible
          role="heading"
          aria-level={1}
          aria-label={t('map.eyebrow')}
          className="absolute h-px w-px"
        />
        {!isHidden && filterBar}
        {!isHidden && query !== '' && (
          <SearchSummary
            query={query}
            resultCount={search.results.length}
            onShowList={onShowList}
            onAddressPress={showAddress}
          />
        )}
        {!isHidden && <PlacesStatus resource={resource} />}
      </View>
      <DistrictMap
        ref={mapRef}
        isClustered
        accessibilityLabel={t('map.mapLabel')}
        insets={{ top: top + FILTER_BAR_HEIGHT, bottom: bottom + (selectedPlace ? cardHeight : 0) }}
        markers={markers}
        selectedMarkerId={selectedPlaceId}
        lines={lines}
        pin={address?.query === query ? { ...address?.position, icon: 'trail-sign' } : undefined}
        userPosition={location.position}
        onMarkerPress={({ id, isClosure }) =>
          isClosure ? router.push(`/news/${id}`) : selectPlace(id)
        }
        onClusterPress={(members) => setSharedAddressIds(members.map(({ id }) => id))}
        onLinePress={({ id }) => router.push(`/news/${id}`)}
        onPress={() => selectPlace(null)}
        onLocatePress={async () => {
          const position = await onLocatePress();
          mapRef.current?.showPosition(position, STREET_ZOOM);
        }}
      />
      {selectedPlace && (
        <View
          pointerEvents="box-none"
          style={{ ...OVERLAY_STYLE, bottom, paddingBottom: SCREEN_GAP }}
          onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
        >
          <SelectedPlaceCard
            place={selectedPlace}
            userPosition={location.position}
            now={now}
            onClose={() => onSelect(null)}
          />
        </View>
      )}
      <SharedAddressSheet
        places={resource.places}
        placeIds={sharedAddressIds}
        now={now}
        onClose={() => setSharedAddressIds([])}
      />
    </View>
  );
}
