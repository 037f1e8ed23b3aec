import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';

const openSignIn = () => router.push('/sign-in');

/** Asks a guest, or a user whose session has expired, to sign in for their tickets. */
export function SignInNotice() {
  const { t } = useTranslation();
  const { isSignedIn, isExpired } = useSession();
  if (isSignedIn) return null;
  if (isExpired)
    return <Banner icon="person" message={t('tickets.expired')} onPress={openSignIn} />;
  return (
    <EmptyState
      icon="ticket"
      tone="purple"
      {...t('tickets.guest', { returnObjects: true })}
      action={{ label: t('common.signIn'), onPress: openSignIn }}
    />
  );
}
