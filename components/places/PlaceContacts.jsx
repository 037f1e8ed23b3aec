import { findNearestAddress } from '@kapualj/domain/streets';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useStreetIndex } from '../../hooks/useStreetIndex';
import { getPhoneUrl } from '../../utils/phone-url';
import { InfoRow } from '../ui/InfoRow';

const getHostName = (url) => url.replace(/^https?:\/\/(www\.)?|[/?#].*/gi, '');

function AddressRow({ place, title }) {
  const { t } = useTranslation();
  return (
    <InfoRow
      icon="location"
      tone="success"
      title={title ?? t('places.showOnMap')}
      subtitle={title && t('places.showOnMap')}
      onPress={() => router.dismissTo(`/map?placeId=${place.id}`)}
    />
  );
}

/** Loads the street index, which a place that has an address does not need. */
function NearestStreetRow({ place }) {
  const { t } = useTranslation();
  const streets = useStreetIndex();
  const street = streets && findNearestAddress(streets, place)?.streetName;
  return <AddressRow place={place} title={street && t('places.nearStreet', { street })} />;
}

export function PlaceContacts({ place }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { address, phone, web } = place;
  return (
    <View className="gap-1">
      {address ? <AddressRow place={place} title={address} /> : <NearestStreetRow place={place} />}
      {phone && (
        <InfoRow
          icon="call"
          title={phone}
          subtitle={t('places.call')}
          onPress={() => openLink(getPhoneUrl(phone))}
        />
      )}
      {web && (
        <InfoRow
          icon="globe"
          tone="purple"
          title={getHostName(web)}
          subtitle={t('places.website')}
          onPress={() => openLink(web)}
        />
      )}
    </View>
  );
}
