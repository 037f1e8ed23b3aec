import { LEGAL_PAGE_NAMES } from '@kapualj/domain/config';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import appIcon from '../assets/images/splash-icon.png';
import { ContactCard } from '../components/settings/ContactCard';
import { Credits } from '../components/settings/Credits';
import { Card } from '../components/ui/Card';
import { MenuRow } from '../components/ui/MenuRow';
import { ResourceView } from '../components/ui/ResourceView';
import { Screen } from '../components/ui/Screen';
import { SectionHeading } from '../components/ui/SectionHeading';
import { Text } from '../components/ui/Text';
import { useConfig } from '../hooks/useConfig';
import { APP_VERSION } from '../utils/app-version';

const LEGAL_PAGE_ICONS = {
  privacy: 'shield-checkmark',
  terms: 'receipt',
  accessibility: 'accessibility',
};

export default function AboutScreen() {
  const { t } = useTranslation();
  const config = useConfig();
  return (
    <Screen eyebrow={t('more.about.menu')} title={t('more.about.title')} resource={config}>
      <Card className="items-center gap-1">
        <Image
          source={appIcon}
          accessibilityLabel=""
          style={{ width: 72, height: 72, marginBottom: 4 }}
        />
        <Text variant="title">{t('home.title')}</Text>
        {config.data && (
          <Text tone="muted" className="text-center">
            {t('more.about.tagline', { district: config.data.district.name })}
          </Text>
        )}
        <Text variant="caption">{t('more.about.version', { version: APP_VERSION })}</Text>
      </Card>
      <ResourceView resource={config}>
        {({ district }) => <ContactCard contacts={district.contacts} />}
      </ResourceView>
      <SectionHeading>{t('more.legal.eyebrow')}</SectionHeading>
      {LEGAL_PAGE_NAMES.map((name) => (
        <MenuRow
          key={name}
          icon={LEGAL_PAGE_ICONS[name]}
          label={t(`more.legal.pages.${name}`)}
          onPress={() => router.navigate(`/legal/${name}`)}
        />
      ))}
      <Credits features={config.data?.features} />
    </Screen>
  );
}
