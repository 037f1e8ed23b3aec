import { sortHours } from '@kapualj/domain/opening-hours';
import { MAX_INTERVAL_COUNT } from '@kapualj/domain/places';
import { parseOsmHours } from './osm-hours.js';
import { parseTypedHours } from './typed-hours.js';

// Twice OpenStreetMap's limit for a tag. The library's time grows faster than its input.
const MAX_HOURS_LENGTH = 510;
const NOT_WEEKLY_RESULT = { warningCode: 'hours_not_weekly' };

/** No intervals means unknown, so a place that is never open cannot be expressed either. */
function completeResult({ hours = [], warningCode = NOT_WEEKLY_RESULT.warningCode }) {
  const isUsable = hours.length > 0 && hours.length <= MAX_INTERVAL_COUNT;
  return isUsable ? { hours: sortHours(hours) } : { hours: [], warningCode };
}

/** Reads Hungarian or OpenStreetMap notation. With a `warningCode`, `hours` is empty: unknown. */
export function parseHours(text) {
  if (text.length > MAX_HOURS_LENGTH) return completeResult(NOT_WEEKLY_RESULT);
  return completeResult(parseTypedHours(text) ?? parseOsmHours(text));
}

/** Like `parseHours`, for a cell per weekday from Sunday. An empty cell means closed. */
export function parseWeekdayHours(cells) {
  const hours = [];
  for (const [weekday, cell] of cells.entries()) {
    if (!cell) continue;
    const result = (cell.length <= MAX_HOURS_LENGTH && parseTypedHours(cell)) || NOT_WEEKLY_RESULT;
    if (result.warningCode) return completeResult(result);
    hours.push(...result.hours.filter((interval) => interval.weekday === weekday));
  }
  return completeResult({ hours });
}
