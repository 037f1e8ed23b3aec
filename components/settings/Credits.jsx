import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Card } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { SectionHeading } from '../ui/SectionHeading';

const CC_BY_URL = 'https://creativecommons.org/licenses/by/4.0/';

const DATA_SOURCES = [
  { name: 'map', icon: 'map', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'weather', icon: 'partly-sunny', url: CC_BY_URL },
  { name: 'rates', icon: 'cash', url: 'https://www.mnb.hu' },
  { name: 'transport', icon: 'bus', url: CC_BY_URL },
  { name: 'nameDays', icon: 'flower', url: 'https://spdx.org/licenses/MIT.html' },
];

const LIBRARIES_BY_LICENSE = {
  MIT: 'React, React Native, Expo, NativeWind, Reanimated, Moti, Legend List, React Native Skia, SWR, Zod, React Hook Form, i18next, date-fns, Sentry, Ionicons',
  'BSD-3-Clause': 'Skia, vector-tile, pbf',
  ISC: 'Supercluster',
  'OFL-1.1': 'Space Grotesk',
};

/** A data source is left out where the district has its feature switched off. */
export function Credits({ features }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <>
      <SectionHeading>{t('more.about.dataSources')}</SectionHeading>
      <Card className="gap-3">
        {DATA_SOURCES.filter(({ name }) => features?.[name] !== false).map(
          ({ name, icon, url }) => (
            <InfoRow
              key={name}
              icon={icon}
              title={t(`more.about.credits.${name}.title`)}
              subtitle={t(`more.about.credits.${name}.text`)}
              onPress={() => openLink(url)}
            />
          ),
        )}
      </Card>
      <SectionHeading>{t('more.about.libraries')}</SectionHeading>
      <Card className="gap-3">
        {Object.entries(LIBRARIES_BY_LICENSE).map(([license, libraries]) => (
          <InfoRow
            key={license}
            icon="code-slash"
            tone="muted"
            title={license}
            subtitle={libraries}
            onPress={() => openLink(`https://spdx.org/licenses/${license}.html`)}
          />
        ))}
      </Card>
    </>
  );
}
