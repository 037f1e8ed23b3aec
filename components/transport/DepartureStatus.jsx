import { formatTime } from '@kapualj/domain/format';
import { getDepartureStatus, getExpectedTime } from '@kapualj/domain/transport';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

// The radio waves mark a time that comes from the vehicle itself.
const STYLES_BY_STATUS = {
  on_time: { tone: 'success', icon: 'radio' },
  late: { tone: 'warning', icon: 'radio' },
  early: { tone: 'warning', icon: 'radio' },
  cancelled: { tone: 'danger', icon: 'close-circle' },
};

export function DepartureStatus({ departure, isLive }) {
  const { t } = useTranslation();
  const { status, minutes } = getDepartureStatus(departure, isLive);
  const { tone, icon } = STYLES_BY_STATUS[status] ?? {};
  const time = formatTime(getExpectedTime(departure));
  return (
    <View className="flex-row items-center gap-1">
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="caption" tone={tone}>
        {t(`transport.departures.status.${status}`, { minutes, time })}
      </Text>
    </View>
  );
}
