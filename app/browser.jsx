import { useRoute } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BrowserView } from '../components/browser/BrowserView';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { useServices } from '../context/ServicesContext';
import { getLinkTarget } from '../utils/link-policy';
import { navigateBack } from '../utils/navigation';

export default function BrowserScreen() {
  const { t } = useTranslation();
  // `useLocalSearchParams` decodes a second time, which would corrupt the escapes in the address.
  const url = useRoute().params?.url;
  const { trustedOrigins } = useServices().inAppBrowser;
  if (getLinkTarget(url, trustedOrigins) === 'browser') {
    return <BrowserView key={url} url={url} onClose={navigateBack} />;
  }

  const { eyebrow, screenTitle, ...texts } = t('browser.refused', { returnObjects: true });
  return (
    <Screen eyebrow={eyebrow} title={screenTitle}>
      <EmptyState icon="lock-open" tone="warning" {...texts} />
    </Screen>
  );
}
