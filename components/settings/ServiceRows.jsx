import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../../hooks/useConfig';
import { useOpenLink } from '../../hooks/useOpenLink';
import { SurveysMenuRow } from '../surveys/SurveysMenuRow';
import { MenuRow } from '../ui/MenuRow';

const E_ADMINISTRATION_LINK = { name: 'eAdministration', icon: 'document-text', tone: 'accent' };
// These are on the Transport screen, and here only in a district that has no such screen.
const TRAVEL_LINKS = [
  { name: 'parking', icon: 'car', tone: 'success' },
  { name: 'transitTicket', icon: 'phone-portrait', tone: 'accent' },
  { name: 'vignette', icon: 'speedometer', tone: 'purple' },
];

export function ServiceRows() {
  const { t } = useTranslation();
  const config = useConfig().data;
  const openLink = useOpenLink();
  const links = [E_ADMINISTRATION_LINK, ...(config?.features.transport ? [] : TRAVEL_LINKS)];
  return (
    <>
      <MenuRow
        icon="ticket"
        tone="purple"
        label={t('more.tickets')}
        onPress={() => router.navigate('/tickets')}
      />
      <SurveysMenuRow />
      {links
        .filter(({ name }) => config?.links[name])
        .map(({ name, icon, tone }) => (
          <MenuRow
            key={name}
            icon={icon}
            tone={tone}
            label={t(`more.links.${name}`)}
            onPress={() => openLink(config.links[name])}
          />
        ))}
    </>
  );
}
