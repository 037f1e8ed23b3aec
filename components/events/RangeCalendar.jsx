import { getMonthStart } from '@kapualj/domain/budapest-time';
import { formatInstant } from '@kapualj/domain/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMonthWeeks, selectRangeDay } from '../../utils/date-ranges';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

// Seven columns must fit a 320 px screen.
const MAX_TEXT_SCALE = 1.6;

function DayCell({ day, range, isDisabled, onPress }) {
  const isSelected = Boolean(range) && day >= range.from && day <= range.to;
  const isEndpoint = day === range?.from || day === range?.to;
  const selectedClass = isEndpoint ? 'bg-primary' : 'bg-accent-tint';
  return (
    <Touchable
      aria-label={formatInstant(day, 'MMMM d., EEEE')}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      isDisabled={isDisabled}
      className={`min-h-11 flex-1 items-center justify-center rounded-xl ${isSelected ? selectedClass : ''}`}
      onPress={onPress}
    >
      <Text
        variant="caption"
        weight="bold"
        maxScale={MAX_TEXT_SCALE}
        tone={isEndpoint ? 'white' : 'text'}
      >
        {Number(day.slice(8))}
      </Text>
    </Touchable>
  );
}

/** A month grid that selects a `{from, to}` range of Budapest calendar days, from `today` on. */
export function RangeCalendar({ today, range, onChange }) {
  const { t } = useTranslation();
  const [monthStart, setMonthStart] = useState(getMonthStart(range?.from ?? today));

  return (
    <View className="gap-0.5">
      <View className="mb-1 flex-row items-center gap-2">
        <IconButton
          isCompact
          icon="chevron-back"
          label={t('events.previousMonth')}
          isDisabled={monthStart <= today}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <Text aria-live="polite" variant="label" className="flex-1 text-center">
          {formatInstant(monthStart, 'yyyy. MMMM')}
        </Text>
        <IconButton
          isCompact
          icon="chevron-forward"
          label={t('events.nextMonth')}
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {t('events.weekdays', { returnObjects: true }).map((weekday) => (
          <Text
            key={weekday}
            variant="small"
            tone="muted"
            maxScale={MAX_TEXT_SCALE}
            className="flex-1 text-center"
          >
            {weekday}
          </Text>
        ))}
      </View>
      {getMonthWeeks(monthStart).map((days, weekIndex) => (
        <View key={weekIndex} className="flex-row gap-0.5">
          {days.map((day, dayIndex) =>
            day ? (
              <DayCell
                key={day}
                day={day}
                range={range}
                isDisabled={day < today}
                onPress={() => onChange(selectRangeDay(range, day))}
              />
            ) : (
              <View key={dayIndex} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
