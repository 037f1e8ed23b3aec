import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { SignInPrompt } from '../session/SignInPrompt';
import { Banner } from '../ui/Banner';

const openSignIn = () => router.navigate('/sign-in');

/** Asks a guest, or a user whose session has expired, to sign in for their tickets. */
export function SignInNotice() {
  const { t } = useTranslation();
  const { isSignedIn, isExpired } = useSession();
  if (isSignedIn) return null;
  if (isExpired)
    return <Banner icon="person" message={t('tickets.expired')} onPress={openSignIn} />;
  return (
    <SignInPrompt icon="ticket" tone="purple" {...t('tickets.guest', { returnObjects: true })} />
  );
}
