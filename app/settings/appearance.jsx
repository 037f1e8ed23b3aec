import { THEMES } from '@kapualj/domain/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { InfoRow } from '../../components/ui/InfoRow';
import { Screen } from '../../components/ui/Screen';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { useSettings } from '../../context/SettingsContext';

export default function AppearanceScreen() {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  return (
    <Screen eyebrow={t('more.appearance.menu')} title={t('more.appearance.title')}>
      <SectionHeading>{t('more.appearance.theme')}</SectionHeading>
      <View role="radiogroup" aria-label={t('more.appearance.theme')} className="gap-2">
        {THEMES.map((theme) => (
          <ChoiceRow
            key={theme}
            label={t(`more.appearance.themes.${theme}`)}
            description={theme === 'system' ? t('more.appearance.systemHint') : undefined}
            isChecked={theme === settings.theme}
            onPress={() => updateSettings({ theme })}
          />
        ))}
      </View>
      <SectionHeading>{t('more.appearance.accessibility')}</SectionHeading>
      <Card className="gap-3">
        <InfoRow
          icon="text"
          title={t('more.appearance.textSize')}
          subtitle={t('more.appearance.textSizeHint')}
        />
        <InfoRow
          icon="sparkles"
          tone="purple"
          title={t('more.appearance.motion')}
          subtitle={t('more.appearance.motionHint')}
        />
      </Card>
    </Screen>
  );
}
