import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';

/** An EmptyState for a guest, with a button that opens the sign-in screen. */
export function SignInPrompt(props) {
  const { t } = useTranslation();
  return (
    <EmptyState
      action={{ label: t('common.signIn'), onPress: () => router.navigate('/sign-in') }}
      {...props}
    />
  );
}
