import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../context/SettingsContext';
import { MenuRow } from '../ui/MenuRow';
import { SwitchRow } from '../ui/SwitchRow';

export function SettingRows() {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const topicCount = settings.topics.length;
  return (
    <>
      <MenuRow
        icon="newspaper"
        label={t('more.topics')}
        value={topicCount > 0 ? t('more.topicCount', { count: topicCount }) : t('more.allTopics')}
        onPress={() => router.navigate('/topics')}
      />
      <MenuRow
        icon="notifications"
        tone="warning"
        label={t('more.notifications')}
        onPress={() => router.navigate('/settings/notifications')}
      />
      <MenuRow
        icon="moon"
        tone="purple"
        label={t('more.appearance.menu')}
        value={t(`more.appearance.themes.${settings.theme}`)}
        onPress={() => router.navigate('/settings/appearance')}
      />
      <SwitchRow
        icon="leaf"
        tone="success"
        label={t('more.dataSaver')}
        description={t('more.dataSaverHint')}
        isOn={settings.dataSaver}
        onChange={(dataSaver) => updateSettings({ dataSaver })}
      />
      <MenuRow
        icon="information-circle"
        label={t('more.about.menu')}
        onPress={() => router.navigate('/about')}
      />
    </>
  );
}
