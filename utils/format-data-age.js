import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kapualj/domain/budapest-time';
import { i18n } from '../locales/i18n';

const UNITS = [
  ['days', DAY_MS],
  ['hours', HOUR_MS],
  ['minutes', MINUTE_MS],
];

/** `10 perce`: how long before `now` the data was fetched, and at least a minute. */
export function formatDataAge(fetchedAt, now) {
  const ageMs = Math.max(1, Math.round((now - new Date(fetchedAt)) / MINUTE_MS)) * MINUTE_MS;
  const [unit, unitMs] = UNITS.find(([, durationMs]) => ageMs >= durationMs);
  return i18n.t(`transport.age.${unit}`, { count: Math.floor(ageMs / unitMs) });
}
