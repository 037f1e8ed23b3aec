import { MINUTE_MS } from '@kapualj/domain/budapest-time';
import { DAY_MINUTES, WEEK_MINUTES, formatDayMinute } from '@kapualj/domain/opening-hours';
import OpeningHours from 'opening_hours';

export const BUDAPEST_LOCATION = {
  lat: '47.5',
  lon: '19.05',
  address: { country_code: 'hu', state: 'Budapest' },
};

// From Monday to Monday, with no holiday or clock change. The library works in the process's zone.
const WEEK_START = new Date(2027, 0, 11);
const WEEK_END = new Date(2027, 0, 18);

// Months, week numbers, sunset, open ends and comments are what a weekly table cannot express.
const WEEKLY_RULES = /^(?:Mo|Tu|We|Th|Fr|Sa|Su|PH|off|closed|open|24\/7|\d\d:\d\d|[-,; ])+$/;

const toWeekMinute = (date) => (date - WEEK_START) / MINUTE_MS;

/** `[start, end]` in minutes from Monday 00:00. Sunday night is joined to Monday morning. */
function getOpenRanges(rules) {
  const ranges = rules
    .getOpenIntervals(WEEK_START, WEEK_END)
    .map(([start, end]) => [toWeekMinute(start), toWeekMinute(end)]);
  if (ranges.length > 1 && ranges[0][0] === 0 && ranges.at(-1)[1] === WEEK_MINUTES) {
    const [, mondayEnd] = ranges.shift();
    ranges.at(-1)[1] += mondayEnd;
  }
  return ranges;
}

/** An interval lasts at most 24 hours, so a longer range is cut at each midnight. */
function toIntervals([start, end]) {
  const dayIndex = Math.floor(start / DAY_MINUTES);
  const close = end - start > DAY_MINUTES ? (dayIndex + 1) * DAY_MINUTES : end;
  return [
    { weekday: (dayIndex + 1) % 7, open: formatDayMinute(start), close: formatDayMinute(close) },
    ...(close < end ? toIntervals([close, end]) : []),
  ];
}

/** Reads OpenStreetMap syntax into `{hours}` or `{warningCode}`. Holiday rules are left out. */
export function parseOsmHours(text) {
  try {
    const rules = new OpeningHours(text, BUDAPEST_LOCATION);
    const canonicalText = WEEKLY_RULES.test(text) ? text : rules.prettifyValue();
    if (!WEEKLY_RULES.test(canonicalText)) return { warningCode: 'hours_not_weekly' };
    // The syntax reads bare weekdays as open all day, which is not what people mean by them.
    return { hours: /\d/.test(canonicalText) ? getOpenRanges(rules).flatMap(toIntervals) : [] };
  } catch {
    return { warningCode: 'hours_not_weekly' };
  }
}
