import { DAY_MS } from '@kapualj/domain/budapest-time';
import { formatDate, formatDateTime, formatInstant, formatTime } from '@kapualj/domain/format';

const isMultiDay = ({ startsAt, endsAt }) => Date.parse(endsAt) - Date.parse(startsAt) >= DAY_MS;

const formatDays = ({ startsAt, endsAt }) => `${formatDate(startsAt)} – ${formatDate(endsAt)}`;

export const formatEventDate = (event) =>
  isMultiDay(event) ? formatDays(event) : formatDateTime(event.startsAt);

/** `2027. 03. 13. 19:00 · Ligeti Művelődési Ház` */
export const formatEventSummary = (event) => `${formatEventDate(event)} · ${event.place.name}`;

/** `{title: '2027. 03. 13., szombat', subtitle: '19:00–21:30'}` */
export function formatEventTime(event) {
  const { startsAt, endsAt } = event;
  if (isMultiDay(event)) {
    const [start, end] = [startsAt, endsAt].map((instant) => formatInstant(instant, 'EEEE HH:mm'));
    return { title: formatDays(event), subtitle: `${start} – ${end}` };
  }
  return {
    title: `${formatDate(startsAt)}, ${formatInstant(startsAt, 'EEEE')}`,
    subtitle: `${formatTime(startsAt)}–${formatTime(endsAt)}`,
  };
}
