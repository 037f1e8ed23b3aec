import { DAY_MINUTES, getOpeningStatus } from '@kapualj/domain/opening-hours';
import { i18n } from '../locales/i18n';

function getLabelKey({ state, nextChange }) {
  if (state === 'unknown') return 'unknown';
  if (!nextChange) return 'alwaysOpen';
  if (state === 'closed') return ['opensToday', 'opensTomorrow'][nextChange.dayOffset] ?? 'opensOn';
  return nextChange.minutesToChange < DAY_MINUTES ? 'openUntil' : 'openUntilDay';
}

/** The opening status of `hours` at `now`, with a Hungarian `label` such as "Nyitva 02:00-ig". */
export function describeOpeningStatus(hours, now) {
  const status = getOpeningStatus(hours, now);
  const { weekday = 0, time } = status.nextChange ?? {};
  // Closing at midnight belongs to the day that ends.
  const change =
    status.state === 'open' && time === '00:00'
      ? { weekday: (weekday + 6) % 7, time: '24:00' }
      : { weekday, time };
  const label = i18n.t(`places.status.${getLabelKey(status)}`, {
    time: change.time,
    day: i18n.t(`places.onWeekdays.${change.weekday}`),
  });
  return { ...status, label };
}
