import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../hooks/useOpenLink';
import { ShortcutRow } from '../ui/ShortcutRow';

const SERVICES = [
  { name: 'parking', icon: 'car', tone: 'success' },
  { name: 'transitTicket', icon: 'phone-portrait', tone: 'accent' },
  { name: 'vignette', icon: 'speedometer', tone: 'purple' },
];

/** A tile for each national service whose address is in `links`. */
export function NationalServiceShortcuts({ links }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const shortcuts = SERVICES.filter(({ name }) => links[name]).map(({ name, icon, tone }) => ({
    label: t(`transport.shortcuts.${name}`),
    icon,
    tone,
    onPress: () => openLink(links[name]),
  }));
  return <ShortcutRow shortcuts={shortcuts} />;
}
