import { formatDistance } from '@kapualj/domain/format';
import { getDistanceMeters } from '@kapualj/domain/geo';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { PLACE_CATEGORY_STYLES } from '../places/category-styles';
import { OpenNowBadge } from '../places/OpenNowBadge';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

// With large text the card scrolls, so that some of the map stays visible.
const MAX_HEIGHT_FRACTION = 0.36;

export function SelectedPlaceCard({ place, userPosition, now, onClose }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { height } = useWindowDimensions();
  const openRoute = useOpenRoute();
  const { icon, tone } = PLACE_CATEGORY_STYLES[place.category];
  const details = [
    place.address || t(`places.categories.${place.category}`),
    userPosition && formatDistance(getDistanceMeters(userPosition, place)),
  ];
  return (
    <View className="overflow-hidden rounded-[22px] border border-border bg-background">
      <ScrollView
        style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
        contentContainerStyle={{ padding: 14, gap: 10 }}
        alwaysBounceVertical={false}
      >
        <View className="flex-row items-start gap-2">
          <Touchable
            className="min-h-11 flex-1 flex-row items-center gap-3"
            onPress={() => router.push(`/places/${place.id}`)}
          >
            {!isLargeText && <IconTile icon={icon} tone={tone} />}
            <View className="flex-1">
              <Text variant="label">{place.name}</Text>
              <Text variant="caption">{details.filter(Boolean).join(' · ')}</Text>
            </View>
          </Touchable>
          <IconButton
            isCompact
            icon="close"
            tone="muted"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <OpenNowBadge hours={place.hours} now={now} />
          <Button
            isCompact
            icon="navigate"
            label={t('places.route')}
            onPress={() => openRoute(place)}
          />
        </View>
      </ScrollView>
    </View>
  );
}
