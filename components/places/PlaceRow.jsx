import { formatDistance } from '@kapualj/domain/format';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { describeOpeningStatus } from '../../utils/opening-status';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { PLACE_CATEGORY_STYLES } from './category-styles';
import { OpenNowBadge } from './OpenNowBadge';

export function PlaceRow({ place, now, distanceMeters, onPress }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { icon, tone } = PLACE_CATEGORY_STYLES[place.category];
  const category = t(`places.categories.${place.category}`);
  const distance = Number.isFinite(distanceMeters) && formatDistance(distanceMeters);
  const status = describeOpeningStatus(place.hours, now);
  const holidayNote = status.isHoliday && t('places.status.holiday');
  const caption = [place.address || category, distance].filter(Boolean).join(' · ');
  // Beside an address, only the icon shows the category.
  const labelParts = [place.name, caption, status.label, holidayNote, place.address && category];

  return (
    <Card
      padding="small"
      className="flex-row items-center gap-3"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress ?? (() => router.navigate(`/places/${place.id}`))}
    >
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1 gap-1.5">
        <View>
          <Text variant="label">{place.name}</Text>
          <Text variant="caption">{caption}</Text>
        </View>
        {status.state !== 'unknown' && <OpenNowBadge hours={place.hours} now={now} />}
      </View>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Card>
  );
}
