import { getWeekday, toCalendarDate } from '@kapualj/domain/budapest-time';
import { formatInterval, getWeekTable } from '@kapualj/domain/opening-hours';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Card } from '../ui/Card';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';

function DayRow({ weekday, intervals, isToday }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const day = t(`places.weekdays.${weekday}`);
  const isClosed = intervals.length === 0;
  const textProps = isToday ? { weight: 'bold', tone: 'accent' } : isClosed && { tone: 'muted' };
  return (
    <View accessible className={isLargeText ? '' : 'flex-row justify-between gap-3'}>
      <Text {...textProps}>{isToday ? t('places.today', { day }) : day}</Text>
      <Text {...textProps} style={{ fontVariant: ['tabular-nums'] }}>
        {isClosed ? t('places.closed') : intervals.map(formatInterval).join('\n')}
      </Text>
    </View>
  );
}

export function WeeklyHours({ hours, now }) {
  const { t } = useTranslation();
  const today = getWeekday(toCalendarDate(now));
  return (
    <>
      <SectionHeading>{t('places.hours')}</SectionHeading>
      <Card className="gap-2">
        {getWeekTable(hours).map((row) => (
          <DayRow key={row.weekday} {...row} isToday={row.weekday === today} />
        ))}
      </Card>
    </>
  );
}
