import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PlaceRow } from '../places/PlaceRow';
import { BottomSheet } from '../ui/BottomSheet';

/** Lists the places of a cluster that no zoom can split, such as the shops of one building. */
export function SharedAddressSheet({ places, placeIds, now, onClose }) {
  const { t } = useTranslation();
  function openPlace(placeId) {
    onClose();
    router.push(`/places/${placeId}`);
  }
  return (
    <BottomSheet title={t('map.sharedAddress')} isVisible={placeIds.length > 0} onClose={onClose}>
      {places
        .filter(({ id }) => placeIds.includes(id))
        .map((place) => (
          <PlaceRow key={place.id} place={place} now={now} onPress={() => openPlace(place.id)} />
        ))}
    </BottomSheet>
  );
}
