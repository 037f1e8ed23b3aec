import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../../hooks/useConfig';
import { useOpenLink } from '../../hooks/useOpenLink';
import { SurveysMenuRow } from '../surveys/SurveysMenuRow';
import { NATIONAL_SERVICES } from '../transport/national-services';
import { MenuRow } from '../ui/MenuRow';

const E_ADMINISTRATION_LINK = { name: 'eAdministration', icon: 'document-text', tone: 'accent' };

export function ServiceRows() {
  const { t } = useTranslation();
  const config = useConfig().data;
  const openLink = useOpenLink();
  // The national services are on the Transport screen, if the district has one.
  const links = [E_ADMINISTRATION_LINK, ...(config?.features.transport ? [] : NATIONAL_SERVICES)];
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
