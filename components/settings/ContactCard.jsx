import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../hooks/useOpenLink';
import { getPhoneUrl } from '../../utils/phone-url';
import { Card } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { SectionHeading } from '../ui/SectionHeading';

const CONTACT_FIELDS = [
  { name: 'address', icon: 'location', tone: 'success' },
  { name: 'phone', icon: 'call', tone: 'accent', getUrl: getPhoneUrl },
  { name: 'email', icon: 'mail', tone: 'warning', getUrl: (email) => `mailto:${email}` },
  { name: 'web', icon: 'globe', tone: 'purple', getUrl: (url) => url },
];

export function ContactCard({ contacts }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const fields = CONTACT_FIELDS.filter(({ name }) => contacts[name]);
  if (fields.length === 0) return null;
  return (
    <>
      <SectionHeading>{t('more.about.contacts')}</SectionHeading>
      <Card className="gap-3">
        {fields.map(({ name, icon, tone, getUrl }) => (
          <InfoRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`more.about.contactLabels.${name}`)}
            subtitle={contacts[name]}
            onPress={getUrl && (() => openLink(getUrl(contacts[name])))}
          />
        ))}
      </Card>
    </>
  );
}
