import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../utils/error-message';
import { EmptyState } from './EmptyState';

// To the user, a link with a truncated id is a missing page, which no retry will find.
const hasMalformedId = ({ problem }) => problem?.errors?.some(({ field }) => field === 'id');

/** A failed load, with the next step that fits `error`. */
export function ErrorState({ error, feature, onRetry, isRetrying }) {
  const { t } = useTranslation();
  const code = hasMalformedId(error) ? 'not_found' : error.code;
  const statesByCode = {
    not_found: {
      icon: 'help-circle',
      title: t('common.unavailable'),
      action: { label: t('common.toHome'), onPress: () => router.dismissTo('/') },
    },
    session_expired: {
      icon: 'person',
      action: { label: t('common.signIn'), onPress: () => router.navigate('/sign-in') },
    },
  };
  return (
    <EmptyState
      icon="cloud-offline"
      tone="warning"
      title={t('common.loadFailed')}
      message={getErrorMessage({ code }, feature)}
      action={{ label: t('common.retry'), isLoading: isRetrying, onPress: () => onRetry() }}
      {...statesByCode[code]}
    />
  );
}
