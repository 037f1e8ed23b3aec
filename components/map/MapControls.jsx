import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../ui/IconButton';
import { SCREEN_PADDING } from '../ui/layout';

// Below this height a column of buttons would cover the map's side, so they form a row on top.
const MIN_COLUMN_HEIGHT = 240;
const DIRECTIONS = [
  { name: 'west', icon: 'arrow-back', step: [-1, 0] },
  { name: 'north', icon: 'arrow-up', step: [0, -1] },
  { name: 'south', icon: 'arrow-down', step: [0, 1] },
  { name: 'east', icon: 'arrow-forward', step: [1, 0] },
];

/** A button for each gesture. The direction buttons open on demand, to keep the map clear. */
export function MapControls({ insets, height, onZoom, onPan, onLocatePress }) {
  const { t } = useTranslation();
  const [areDirectionsOpen, setAreDirectionsOpen] = useState(false);
  const isColumn = height - insets.top - insets.bottom >= MIN_COLUMN_HEIGHT;
  return (
    <View
      pointerEvents="box-none"
      className={`absolute gap-1.5 ${isColumn ? 'flex-row-reverse items-start' : 'items-end'}`}
      style={{
        right: insets.bottom > 0 ? SCREEN_PADDING : 10,
        ...(isColumn
          ? { bottom: insets.bottom + 10 }
          : { top: insets.top + (insets.top > 0 ? 22 : 10) }),
      }}
    >
      <View className={`gap-1.5 ${isColumn ? '' : 'flex-row'}`}>
        <IconButton
          isCompact
          icon={areDirectionsOpen ? 'close' : 'move'}
          label={t('map.controls.directions')}
          aria-expanded={areDirectionsOpen}
          onPress={() => setAreDirectionsOpen(!areDirectionsOpen)}
        />
        <IconButton
          isCompact
          icon="add"
          label={t('map.controls.zoomIn')}
          onPress={() => onZoom(1)}
        />
        <IconButton
          isCompact
          icon="remove"
          label={t('map.controls.zoomOut')}
          onPress={() => onZoom(-1)}
        />
        {onLocatePress && (
          <IconButton
            isCompact
            icon="locate"
            label={t('map.controls.locate')}
            onPress={() => onLocatePress()}
          />
        )}
      </View>
      {areDirectionsOpen && (
        <View className="flex-row gap-1.5">
          {DIRECTIONS.map(({ name, icon, step }) => (
            <IconButton
              key={name}
              isCompact
              icon={icon}
              label={t(`map.controls.${name}`)}
              onPress={() => onPan(...step)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
