import { compareVersions } from 'compare-versions';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useConfig } from '../../hooks/useConfig';
import { openSystemLink } from '../../services/open-system-link';
import { APP_VERSION } from '../../utils/app-version';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

// Nobody may be turned away at a venue's door because their app is old.
const EXEMPT_ROUTE_PATTERN = /^(tickets|sign-in)/;

/** Asks for an update in place of a screen while the app is below the minimum version. */
export function VersionGate({ routeName, children }) {
  const { t } = useTranslation();
  const config = useConfig().data;
  const isOutdated = config && compareVersions(APP_VERSION, config.minimumAppVersion) < 0;
  if (!isOutdated || EXEMPT_ROUTE_PATTERN.test(routeName)) return children;

  const storeUrl = Platform.OS === 'ios' ? config.links.appStore : config.links.playStore;
  return (
    <Screen>
      <View className="pt-20">
        <EmptyState
          isPageTitle
          icon="arrow-up-circle"
          title={t('more.update.title')}
          message={t('more.update.message')}
          action={
            storeUrl && {
              label: t('more.update.openStore'),
              onPress: () => openSystemLink(storeUrl),
            }
          }
        >
          <Button
            variant="secondary"
            icon="ticket"
            label={t('more.tickets')}
            onPress={() => router.navigate('/tickets')}
          />
        </EmptyState>
      </View>
    </Screen>
  );
}
