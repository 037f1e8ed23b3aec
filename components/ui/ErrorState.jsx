import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../utils/error-message';
import { EmptyState } from './EmptyState';

/** A failed load, with the next step that fits `error.code`. */
export function ErrorState({ error, feature, onRetry, isRetrying }) {
  const { t } = useTranslation();
  const statesByCode = {
    not_found: {
      icon: 'help-circle',
      title: t('common.unavailable'),
      action: { label: t('common.toHome'), onPress: () => router.dismissTo('/') },
    },
    session_expired: {
      icon: 'person',
      action: { label: t('common.signIn'), onPress: () => router.push('/sign-in') },
    },
  };
  return (
    <EmptyState
      icon="cloud-offline"
      tone="warning"
      title={t('common.loadFailed')}
      message={getErrorMessage(error, feature)}
      action={{ label: t('common.retry'), isLoading: isRetrying, onPress: () => onRetry() }}
      {...statesByCode[error.code]}
    />
  );
}
