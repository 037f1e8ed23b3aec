import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen eyebrow={t('common.notFound.eyebrow')} title={t('common.notFound.title')}>
      <EmptyState
        icon="trail-sign"
        title={t('common.notFound.heading')}
        message={t('common.notFound.message')}
        action={{ label: t('common.toHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
