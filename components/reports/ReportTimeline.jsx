import { formatDateTime } from '@kapualj/domain/format';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { getStatusLabel } from './report-labels';
import { STATUS_STYLES } from './report-styles';

const REOPENED_STYLE = { icon: 'refresh', tone: 'warning' };

function TimelineEntry({ entry: { status, at, note }, isOldest }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const isReopening = status === 'submitted' && !isOldest;
  return (
    <View accessible role="listitem" className="flex-row gap-3">
      {!isLargeText && (
        <View className="items-center">
          <IconTile {...(isReopening ? REOPENED_STYLE : STATUS_STYLES[status])} />
          {!isOldest && <View className="w-0.5 grow bg-border" />}
        </View>
      )}
      <View className={`flex-1 ${isOldest ? '' : 'pb-3.5'}`}>
        <Text variant="label">
          {isReopening ? t('reports.detail.reopened') : getStatusLabel(status)}
        </Text>
        <Text variant="caption">{formatDateTime(at)}</Text>
        {note ? <Text className="mt-1">{note}</Text> : null}
      </View>
    </View>
  );
}

/** Shows `statusHistory` with the newest entry first. */
export function ReportTimeline({ statusHistory }) {
  const { t } = useTranslation();
  return (
    <Card role="list" aria-label={t('reports.detail.timeline')}>
      {statusHistory
        .map((entry, index) => <TimelineEntry key={index} entry={entry} isOldest={index === 0} />)
        .reverse()}
    </Card>
  );
}
