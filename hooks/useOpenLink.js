import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { openSystemLink } from '../services/open-system-link';
import { getLinkTarget } from '../utils/link-policy';
import { showToast } from '../utils/toast';

/** `openLink(url)` shows an HTTPS page in the in-app browser and hands other links to the system. */
export function useOpenLink() {
  const { t } = useTranslation();
  const { inAppBrowser } = useServices();

  return async function openLink(url) {
    const target = getLinkTarget(url, inAppBrowser.trustedOrigins);
    if (target === 'browser') return router.navigate({ pathname: '/browser', params: { url } });
    const isOpened = target === 'system' && (await openSystemLink(url));
    if (!isOpened) showToast(t('browser.noApp'), { type: 'error' });
  };
}
