import { formatDate, formatDistance } from '@kapualj/domain/format';
import { getDistanceMeters } from '@kapualj/domain/geo';
import { REPORT_CATEGORY_LABELS } from '@kapualj/domain/reports';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDialog } from '../../context/DialogContext';
import { useReportAction } from '../../hooks/useReportAction';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';
import { getStatusLabel } from './report-labels';

// GPS is no more exact than this, and "0 m" would claim that it is.
const MIN_DISTANCE_METERS = 10;

function NearbyReportCard({ report, position, hasDescription, onFollowed }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'reports.nearby' });
  const { showDialog } = useDialog();
  const { runAction, isPending, errorText } = useReportAction(report.id, 'follow', onFollowed);
  const distanceMeters = Math.max(getDistanceMeters(position, report), MIN_DISTANCE_METERS);
  const title = `${REPORT_CATEGORY_LABELS[report.category]} · ${formatDistance(distanceMeters)}`;

  async function followReport() {
    const dialog = {
      title: t('replaceTitle'),
      message: t('replaceMessage'),
      confirmLabel: t('follow'),
    };
    if (hasDescription && !(await showDialog(dialog))) return;
    await runAction();
  }

  return (
    <Card padding="small" className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink pl-1">
          <Text variant="label">{title}</Text>
          <Text variant="caption">{`${getStatusLabel(report.status)} · ${formatDate(report.createdAt)}`}</Text>
        </View>
        {report.relation ? (
          <Badge icon="checkmark" tone="success" label={t(`relations.${report.relation}`)} />
        ) : (
          <Button
            isCompact
            variant="secondary"
            label={t('follow')}
            aria-label={`${t('follow')}: ${title}`}
            isLoading={isPending}
            onPress={followReport}
          />
        )}
      </View>
      <FieldError message={errorText} />
    </Card>
  );
}

/** Offers to follow an open report near `position` in place of filing a duplicate. */
export function NearbyReports({ reports, ...cardProps }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading>{t('reports.nearby.title')}</SectionHeading>
      <Text variant="caption" className="ml-1">
        {t('reports.nearby.hint')}
      </Text>
      {reports.map((report) => (
        <NearbyReportCard key={report.id} report={report} {...cardProps} />
      ))}
    </>
  );
}
