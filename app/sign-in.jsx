import { SIGN_IN_PROVIDERS } from '@kapualj/domain/users';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { InfoRow } from '../components/ui/InfoRow';
import { ResourceView } from '../components/ui/ResourceView';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useTheme } from '../context/ThemeContext';
import { useAction } from '../hooks/useAction';
import { useConfig } from '../hooks/useConfig';
import { useIsOnline } from '../hooks/useIsOnline';
import { requestCredentials } from '../services/session/request-credentials';
import { announceMessage } from '../utils/accessibility';
import { getErrorMessage } from '../utils/error-message';
import { navigateBack } from '../utils/navigation';

const BENEFITS = [
  { name: 'tickets', icon: 'ticket', tone: 'purple' },
  { name: 'reports', icon: 'megaphone', tone: 'warning' },
  { name: 'surveys', icon: 'stats-chart', tone: 'success' },
];

export default function SignInScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const { isSignedIn } = useSession();
  const { isLargeText } = useTheme();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const configResource = useConfig();
  const config = configResource.data;
  const providers = SIGN_IN_PROVIDERS.filter((name) => config?.signInProviders.includes(name));
  const [chosenProvider, setChosenProvider] = useState(null);

  const signIn = useAction(async (provider) => {
    setChosenProvider(provider);
    const returnUrl = config?.signInReturnUrl;
    const credentials = await requestCredentials(services, { provider, returnUrl });
    if (!credentials) return;
    await services.session.signIn(credentials);
    announceMessage(t('session.signedIn'));
  });

  useEffect(() => {
    if (isSignedIn && isFocused) navigateBack();
  }, [isSignedIn, isFocused]);

  const benefits = (
    <Card className="my-1.5 gap-3">
      {BENEFITS.map(({ name, ...style }) => (
        <InfoRow
          key={name}
          {...style}
          {...t(`session.benefits.${name}`, { returnObjects: true })}
        />
      ))}
    </Card>
  );

  return (
    <Screen eyebrow={t('session.eyebrow')} title={t('session.title')}>
      <Text tone="muted">{t('session.introduction')}</Text>
      {!isLargeText && benefits}
      {!config && <ResourceView resource={configResource} />}
      {config && providers.length === 0 && <Banner message={t('session.noProviders')} />}
      {config && !isOnline && <Banner icon="cloud-offline" message={t('session.offline')} />}
      {signIn.error && <Banner tone="danger" message={getErrorMessage(signIn.error, 'session')} />}
      {providers.map((provider) => (
        <Button
          key={provider}
          icon={`logo-${provider}`}
          label={t(`session.providers.${provider}`)}
          isLoading={signIn.isPending && provider === chosenProvider}
          isDisabled={signIn.isPending || !isOnline}
          onPress={() => signIn.runAction(provider)}
        />
      ))}
      <Text variant="caption" className="mt-1.5 text-center">
        {t('session.privacyNote')}
      </Text>
      <Button
        isCompact
        variant="ghost"
        label={t('session.privacy')}
        onPress={() => router.navigate('/legal/privacy')}
      />
      {isLargeText && benefits}
    </Screen>
  );
}
