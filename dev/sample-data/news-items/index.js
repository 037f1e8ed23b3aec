import {
  HOUR_MS,
  addCalendarDays,
  resolveLocalDateTime,
  toCalendarDate,
} from '@kapualj/domain/budapest-time';
import { ruler, toPosition } from '@kapualj/domain/geo';
import { ANNOUNCEMENTS } from './announcements.js';
import { DEVELOPMENTS } from './developments.js';
import { LOCAL_NEWS } from './local-news.js';
import { ROAD_CLOSURES } from './road-closures.js';

export const SAMPLE_TOPICS = [
  { id: 'csalad', name: 'Család' },
  { id: 'egeszseg', name: 'Egészség' },
  { id: 'kornyezet', name: 'Környezet' },
  { id: 'kozlekedes', name: 'Közlekedés' },
  { id: 'kultura', name: 'Kultúra' },
  { id: 'sport', name: 'Sport' },
  { id: 'ugyintezes', name: 'Ügyintézés' },
];

const ITEMS_BY_TYPE = {
  news: LOCAL_NEWS,
  announcement: ANNOUNCEMENTS,
  road_closure: ROAD_CLOSURES,
  development: DEVELOPMENTS,
};

/** The middle third of a street, or nothing if `streets` does not have it. */
function findClosedSection(streets, streetName) {
  const line = streets.find(({ name }) => name === streetName)?.lines[0];
  if (!line) return undefined;
  const length = ruler.lineDistance(line);
  return ruler.lineSliceAlong(length / 3, (2 * length) / 3, line).map(toPosition);
}

/** The sample news, newest first and dated relative to `now`. `cover` is `[iconName, paletteName]`. */
export function createSampleNews(now, { streets = [], adaptText = String } = {}) {
  const today = toCalendarDate(now);
  const getInstant = (dayOffset, time) =>
    resolveLocalDateTime(`${addCalendarDays(today, dayOffset)}T${time}`)[0].toISOString();

  function toNewsItem(type, { daysAgo, closure, title, body, ...item }) {
    const line = closure && findClosedSection(streets, adaptText(closure.streetName));
    return {
      ...item,
      type,
      title: adaptText(title),
      body: adaptText(body).replace(/\n\s*/g, ''),
      publishedAt:
        daysAgo > 0 ? getInstant(-daysAgo, '09:00') : new Date(now - HOUR_MS).toISOString(),
      roadClosure: line
        ? {
            line,
            startsAt: getInstant(closure.firstDay, '22:00'),
            endsAt: getInstant(closure.lastDay, '18:00'),
          }
        : null,
    };
  }

  return Object.entries(ITEMS_BY_TYPE)
    .flatMap(([type, items]) => items.map((item) => toNewsItem(type, item)))
    .sort((first, second) => second.publishedAt.localeCompare(first.publishedAt));
}
