import { toCalendarDate } from '@kapualj/domain/budapest-time';
import { formatDateTime, formatTime } from '@kapualj/domain/format';

/** `08:15` for an `instant` on the Budapest day of `now`, otherwise `2027. 03. 11. 08:15`. */
export const formatUpdateTime = (instant, now) =>
  toCalendarDate(instant) === toCalendarDate(now) ? formatTime(instant) : formatDateTime(instant);
