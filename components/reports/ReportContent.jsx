import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { DistrictMap } from '../map/DistrictMap';
import { Text } from '../ui/Text';
import { PhotoGallery } from './PhotoGallery';
import { createReportPin } from './report-styles';

export function ReportContent({ report, photos }) {
  const { t } = useTranslation();
  const { category, lat, lon, address, description } = report;
  return (
    <>
      <Card padding="none" className="h-40">
        <DistrictMap
          accessibilityLabel={t('reports.location.map')}
          isInteractive={false}
          initialCenter={{ lat, lon }}
          initialZoom={16}
          pin={createReportPin(category, report)}
        />
      </Card>
      {address ? <Text variant="caption">{address}</Text> : null}
      {description ? <Text selectable>{description}</Text> : null}
      <PhotoGallery photos={photos} />
    </>
  );
}
