import { createStore } from '@kapualj/domain/create-store';
import { MAP_PALETTES } from '@kapualj/domain/map-style';
import { useEffect, useImperativeHandle, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useMapData } from '../../hooks/useMapData';
import { Text } from '../ui/Text';
import { MapAttribution } from './MapAttribution';
import { MapScene } from './MapScene';
import { createView } from './rendering/camera';
import { loadMapResources } from './rendering/map-resources';

/** Loads and measures the map. Camera requests made meanwhile are kept for its first frame. */
export function MapView({ ref, style, bounds, isInteractive = true, ...props }) {
  const { initialCenter, initialZoom, initialPositions } = props;
  const { t } = useTranslation();
  const palette = MAP_PALETTES[useTheme().scheme];
  const { data: resources, error } = useMapData(loadMapResources);
  const [size, setSize] = useState(null);
  const insets = { top: 0, bottom: 0, ...props.insets };
  const [west, south, east, north] = bounds ?? resources?.district.bounds ?? [];
  const view = useMemo(
    () => size && createView(size, [west, south, east, north]),
    [size, west, south, east, north],
  );

  const [requestStore] = useState(() =>
    createStore({
      request: { position: initialCenter, zoom: initialZoom, positions: initialPositions },
    }),
  );
  useImperativeHandle(
    ref,
    () => ({
      showPosition: (position, zoom) => requestStore.setState({ request: { position, zoom } }),
      fitPositions: (positions) => requestStore.setState({ request: { positions } }),
    }),
    [requestStore],
  );
  const { lat, lon } = initialCenter ?? {};
  useEffect(() => {
    if (isInteractive || lat === undefined) return;
    requestStore.setState({ request: { position: { lat, lon }, zoom: initialZoom } });
  }, [requestStore, isInteractive, lat, lon, initialZoom]);

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // A browser reports a hidden screen as empty; the map keeps its state until it is shown again.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View
      testID="district-map"
      style={[{ overflow: 'hidden', backgroundColor: palette.land }, style ?? { flex: 1 }]}
      onLayout={handleLayout}
    >
      {resources && view && (
        <View style={StyleSheet.absoluteFill}>
          <MapScene
            {...props}
            resources={resources}
            view={view}
            insets={insets}
            requestStore={requestStore}
            isInteractive={isInteractive}
          />
          <MapAttribution
            bottomInset={insets.bottom}
            backgroundColor={palette.land}
            isLink={isInteractive}
          />
        </View>
      )}
      {error && (
        <Text tone="muted" className="m-auto p-6 text-center">
          {t('map.unavailable')}
        </Text>
      )}
    </View>
  );
}
