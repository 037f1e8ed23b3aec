import { getDayStart, toCalendarDate } from '@kapualj/domain/budapest-time';
import { isDailyValueStale } from '@kapualj/domain/daily';
import { formatDate } from '@kapualj/domain/format';
import { getNameDays } from '@kapualj/domain/name-days';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { formatUpdateTime } from '../../utils/format-update-time';
import { Gradient } from '../ui/Gradient';
import { Text } from '../ui/Text';
import { RateStrip } from './RateStrip';
import { WeatherSummary } from './WeatherSummary';

function AgeNotes({ daily: { weather, ratesDate, ratesFetchedAt }, now }) {
  const { t } = useTranslation();
  const getAgeNote = (key, fetchedAt) =>
    fetchedAt &&
    isDailyValueStale(fetchedAt, now) &&
    t(key, { time: formatUpdateTime(fetchedAt, now) });
  const hasEarlierRates = ratesDate && ratesDate !== toCalendarDate(now);
  const notes = [
    getAgeNote('home.weatherAge', weather?.fetchedAt),
    hasEarlierRates
      ? t('home.ratesDate', { date: formatDate(getDayStart(ratesDate)) })
      : getAgeNote('home.ratesAge', ratesFetchedAt),
  ].filter(Boolean);

  return notes.map((note) => (
    <Text key={note} variant="small" weight="regular" tone="white" className="-mt-1.5">
      {note}
    </Text>
  ));
}

/** The name day is computed from `now`, so it is right even when `daily` is old or missing. */
export function DailyCard({ daily, now }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const today = toCalendarDate(now);
  const isSideBySide = Boolean(daily?.weather) && !isLargeText;
  const alignClass = isSideBySide ? 'text-right' : '';

  return (
    <View className="gap-2.5 overflow-hidden rounded-[26px] bg-primary px-[18px] py-[15px]">
      <Gradient name="brand" />
      <View className={isSideBySide ? 'flex-row items-center gap-2' : 'gap-2'}>
        {daily?.weather && (
          <WeatherSummary weather={daily.weather} isToday={daily.date === today} />
        )}
        <View accessible className={isSideBySide ? 'flex-1' : ''}>
          <Text variant="caption" tone="white" className={alignClass}>
            {t('home.nameDay')}
          </Text>
          <Text variant="heading" tone="white" className={alignClass}>
            {getNameDays(today).join(', ') || t('home.leapDay')}
          </Text>
        </View>
      </View>
      {daily?.rates.length > 0 && <RateStrip rates={daily.rates} />}
      {daily && <AgeNotes daily={daily} now={now} />}
    </View>
  );
}
