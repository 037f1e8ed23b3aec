import { NOTIFICATION_KINDS } from '@kapualj/domain/notifications';
import { useTranslation } from 'react-i18next';
import { DevicePushSwitch } from '../../components/notifications/DevicePushSwitch';
import { getKindStyle } from '../../components/notifications/notification-styles';
import { PreferenceSwitch } from '../../components/notifications/PreferenceSwitch';
import { SignInPrompt } from '../../components/session/SignInPrompt';
import { Banner } from '../../components/ui/Banner';
import { Screen } from '../../components/ui/Screen';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { Text } from '../../components/ui/Text';
import { usePush } from '../../context/PushContext';
import { useSession } from '../../context/SessionContext';
import { useConfig } from '../../hooks/useConfig';

export default function NotificationSettingsScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'notifications' });
  const { user } = useSession();
  const { hasCredentials } = usePush();
  const isAvailable = useConfig().data?.isPushAvailable !== false && hasCredentials;
  const headerProps = { eyebrow: t('settings.eyebrow'), title: t('settings.title') };

  if (!user) {
    return (
      <Screen {...headerProps}>
        <SignInPrompt icon="notifications" title={t('guest.title')} message={t('guest.message')} />
      </Screen>
    );
  }
  return (
    <Screen {...headerProps}>
      {isAvailable ? (
        <DevicePushSwitch />
      ) : (
        <Banner icon="notifications-off" message={t('settings.unavailable')} />
      )}
      <Text variant="caption" className="mx-1">
        {t('settings.inboxNotice')}
      </Text>
      {isAvailable && (
        <>
          <SectionHeading>{t('settings.kindsHeading')}</SectionHeading>
          {NOTIFICATION_KINDS.map((kind) => (
            <PreferenceSwitch key={kind} name={kind} {...getKindStyle(kind)} />
          ))}
          <SectionHeading>{t('settings.nightHeading')}</SectionHeading>
          <PreferenceSwitch name="quietHours" icon="moon" tone="purple" />
        </>
      )}
    </Screen>
  );
}
