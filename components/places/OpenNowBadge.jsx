import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeOpeningStatus } from '../../utils/opening-status';
import { Badge } from '../ui/Badge';

const BADGE_STYLES = {
  open: { tone: 'success', icon: 'time' },
  closed: { tone: 'warning', icon: 'moon' },
  unknown: { tone: 'muted', icon: 'help-circle' },
};

export function OpenNowBadge({ hours, now }) {
  const { t } = useTranslation();
  const { state, label, isHoliday } = describeOpeningStatus(hours, now);
  return (
    <View className="shrink flex-row flex-wrap gap-1.5">
      <Badge label={label} {...BADGE_STYLES[state]} />
      {isHoliday && <Badge label={t('places.status.holiday')} icon="flag" tone="purple" />}
    </View>
  );
}
