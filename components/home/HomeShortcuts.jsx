import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../hooks/useOpenLink';
import { ShortcutRow } from '../ui/ShortcutRow';

export function HomeShortcuts({ config }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const shortcuts = [
    config?.features.transport && {
      label: t('home.shortcuts.transport'),
      icon: 'bus',
      tone: 'accent',
      onPress: () => router.navigate('/transport'),
    },
    config?.links.parking && {
      label: t('home.shortcuts.parking'),
      icon: 'car',
      tone: 'success',
      onPress: () => openLink(config.links.parking),
    },
    {
      label: t('home.shortcuts.tickets'),
      icon: 'ticket',
      tone: 'purple',
      onPress: () => router.navigate('/tickets'),
    },
  ];
  return <ShortcutRow shortcuts={shortcuts.filter(Boolean)} />;
}
