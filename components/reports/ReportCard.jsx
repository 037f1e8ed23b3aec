import { formatDate } from '@kapualj/domain/format';
import { REPORT_CATEGORY_LABELS } from '@kapualj/domain/reports';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { getReportErrorText, getStatusLabel } from './report-labels';
import { CATEGORY_STYLES } from './report-styles';
import { ReportStatusBadge } from './ReportStatusBadge';

const MAX_TITLE_LENGTH = 56;

function getTitle(description) {
  const characters = [...description.trim().replace(/\s+/g, ' ')];
  const title = characters.slice(0, MAX_TITLE_LENGTH).join('');
  return characters.length > MAX_TITLE_LENGTH ? `${title.replace(/[.,]? \S*$/, '')}…` : title;
}

export function ReportCard({ report }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { id, category, status, relation, createdAt } = report;
  const title = relation === 'follower' ? t('reports.followed') : getTitle(report.description);
  const caption = `${REPORT_CATEGORY_LABELS[category]} · ${formatDate(createdAt)}`;
  const refusal = getReportErrorText(report.refusalCode);
  return (
    <Card
      aria-label={[title, caption, getStatusLabel(status), refusal].filter(Boolean).join(', ')}
      className="flex-row items-start gap-3.5"
      onPress={() => router.navigate(`/reports/${id}`)}
    >
      {!isLargeText && <IconTile {...CATEGORY_STYLES[category]} />}
      <View className="flex-1 gap-1">
        <Text variant="label">{title}</Text>
        <Text variant="caption">{caption}</Text>
        <ReportStatusBadge status={status} />
        {refusal && (
          <Text variant="caption" tone="danger">
            {refusal}
          </Text>
        )}
      </View>
    </Card>
  );
}
