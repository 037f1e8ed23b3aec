import { hide as hideSplashScreen } from 'expo-splash-screen';
import { reloadAppAsync } from 'expo';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { EmptyState } from '../ui/EmptyState';

/** Reports an `error` that no screen handled, and offers a restart. */
export function CrashScreen({ error }) {
  const { t } = useTranslation();
  const { crashReporter } = useServices();

  useEffect(() => {
    hideSplashScreen();
    crashReporter.captureException(error);
  }, [crashReporter, error]);

  return (
    <ScrollView
      role="main"
      className="bg-background"
      contentContainerClassName="grow justify-center px-4 py-16"
    >
      <EmptyState
        isPageTitle
        icon="warning"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.restart'), onPress: () => reloadAppAsync() }}
      />
    </ScrollView>
  );
}
