import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../hooks/useOpenLink';
import { ShortcutRow } from '../ui/ShortcutRow';
import { NATIONAL_SERVICES } from './national-services';

/** A tile for each national service whose address is in `links`. */
export function NationalServiceShortcuts({ links }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const shortcuts = NATIONAL_SERVICES.filter(({ name }) => links[name]).map(
    ({ name, icon, tone }) => ({
      label: t(`more.links.${name}`),
      icon,
      tone,
      onPress: () => openLink(links[name]),
    }),
  );
  return <ShortcutRow shortcuts={shortcuts} />;
}
