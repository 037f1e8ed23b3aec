import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { openSystemLink } from '../services/open-system-link';
import { getRouteLinks } from '../utils/route-links';
import { showToast } from '../utils/toast';

/** `openRoute({lat, lon, name})` hands the destination to the device's maps app. */
export function useOpenRoute() {
  const { t } = useTranslation();

  return async function openRoute(destination) {
    const isOpened = await openSystemLink(...getRouteLinks(destination, Platform.OS));
    if (!isOpened) showToast(t('places.noMapsApp'), { type: 'error' });
  };
}
