import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '../components/session/SignInPrompt';
import { AccountActionRows } from '../components/settings/AccountActionRows';
import { AccountCard } from '../components/settings/AccountCard';
import { DisplayNameEditor } from '../components/settings/DisplayNameEditor';
import { ExpiredSessionBanner } from '../components/settings/ExpiredSessionBanner';
import { Screen } from '../components/ui/Screen';
import { useSession } from '../context/SessionContext';

function Profile({ user }) {
  const { t } = useTranslation();
  const provider = t(`more.profile.providers.${user.authId.split(':')[0]}`);
  return (
    <>
      <AccountCard
        user={user}
        title={user.displayName || t('more.profile.unnamed')}
        subtitle={[user.email, t('more.profile.provider', { provider })].filter(Boolean).join('\n')}
      />
      <ExpiredSessionBanner />
      <DisplayNameEditor displayName={user.displayName} />
      <AccountActionRows />
    </>
  );
}

export default function ProfileScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  return (
    <Screen eyebrow={t('more.profile.open')} title={t('more.profile.title')}>
      {user ? (
        <Profile user={user} />
      ) : (
        <SignInPrompt icon="person" title={t('more.profile.guestTitle')} />
      )}
    </Screen>
  );
}
