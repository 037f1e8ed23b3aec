import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { NearbyDepartures } from '../transport/NearbyDepartures';
import { Button } from '../ui/Button';
import { RemoteImage } from '../ui/RemoteImage';
import { ResourceView } from '../ui/ResourceView';
import { Screen } from '../ui/Screen';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';
import { PLACE_CATEGORY_STYLES } from './category-styles';
import { OpenNowBadge } from './OpenNowBadge';
import { PlaceContacts } from './PlaceContacts';
import { UpcomingEvents } from './UpcomingEvents';
import { WeeklyHours } from './WeeklyHours';

function PlacePhoto({ place, index, className }) {
  const { t } = useTranslation();
  const { icon, gradient } = PLACE_CATEGORY_STYLES[place.category];
  return (
    <RemoteImage
      url={place.photos[index]}
      alt={t('places.photo', { name: place.name, number: index + 1 })}
      cover={{ icon, gradient, iconSize: 72 }}
      className={className}
    />
  );
}

export function PlaceDetail({ place, resource }) {
  const { t } = useTranslation();
  const now = useNow();
  const openRoute = useOpenRoute();
  const otherPhotos = place.photos.slice(1);

  return (
    <Screen
      resource={resource}
      hero={<PlacePhoto place={place} index={0} className="h-52" />}
      footer={<Button icon="navigate" label={t('places.route')} onPress={() => openRoute(place)} />}
    >
      <ResourceView resource={resource} />
      <View className="gap-0.5">
        <Text variant="eyebrow">{t(`places.categories.${place.category}`)}</Text>
        <Text isHeading aria-level={1} variant="headline">
          {place.name}
        </Text>
      </View>
      <OpenNowBadge hours={place.hours} now={now} />
      <PlaceContacts place={place} />
      {place.hours.length > 0 && <WeeklyHours hours={place.hours} now={now} />}
      <NearbyDepartures position={place} />
      <UpcomingEvents placeId={place.id} now={now} />
      {otherPhotos.length > 0 && <SectionHeading>{t('places.photos')}</SectionHeading>}
      {otherPhotos.map((url, index) => (
        <PlacePhoto key={url} place={place} index={index + 1} className="h-48 rounded-[22px]" />
      ))}
    </Screen>
  );
}
