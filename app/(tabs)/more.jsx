import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AccountCard } from '../../components/settings/AccountCard';
import { ExpiredSessionBanner } from '../../components/settings/ExpiredSessionBanner';
import { ServiceRows } from '../../components/settings/ServiceRows';
import { SettingRows } from '../../components/settings/SettingRows';
import { Screen } from '../../components/ui/Screen';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { useSession } from '../../context/SessionContext';

export default function MoreScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  return (
    <Screen eyebrow={t('more.eyebrow')} title={t('more.title')}>
      <AccountCard
        user={user}
        title={user ? user.displayName || t('more.profile.unnamed') : t('common.signIn')}
        subtitle={t(user ? 'more.profile.open' : 'more.signInHint')}
        onPress={() => router.navigate(user ? '/profile' : '/sign-in')}
      />
      <ExpiredSessionBanner />
      <SectionHeading>{t('more.services')}</SectionHeading>
      <ServiceRows />
      <SectionHeading>{t('more.settings')}</SectionHeading>
      <SettingRows />
    </Screen>
  );
}
