import { stopSchema } from '@kapualj/domain/transport';
import { useTranslation } from 'react-i18next';
import useSWR from 'swr';
import { useServices } from '../context/ServicesContext';
import { announceMessage } from '../utils/accessibility';
import { parseJson } from '../utils/parse-json';
import { showToast } from '../utils/toast';

const STORAGE_KEY = 'favoriteStops';
const favoriteStopsSchema = stopSchema.pick({ id: true, name: true }).array();

/** The stops that the user has starred. They stay on the device, since they hint at a home address. */
export function useFavoriteStops() {
  const { t } = useTranslation();
  const { storage } = useServices();
  const { data: favoriteStops = [], mutate } = useSWR(
    STORAGE_KEY,
    async () => parseJson(await storage.getItem(STORAGE_KEY), favoriteStopsSchema) ?? [],
  );

  const isFavorite = (stopId) => favoriteStops.some(({ id }) => id === stopId);

  async function toggleFavorite({ id, name }) {
    const otherStops = favoriteStops.filter((stop) => stop.id !== id);
    const isAdded = !isFavorite(id);
    const stops = isAdded ? [...otherStops, { id, name }] : otherStops;
    try {
      await storage.setItem(STORAGE_KEY, JSON.stringify(stops));
    } catch {
      return showToast(t('transport.favorites.saveFailed'), { type: 'error' });
    }
    await mutate(stops, { revalidate: false });
    if (isAdded) announceMessage(t('transport.favorites.added'));
  }

  return { favoriteStops, isFavorite, toggleFavorite };
}
