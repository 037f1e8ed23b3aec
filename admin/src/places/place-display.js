import { formatInterval, getWeekTable } from '@kapualj/domain/opening-hours';
import { CATEGORY_NAMES } from '@kapualj/domain/place-import';
import { capitalize } from '@mui/material';

/** Indexed by weekday, where 0 is Sunday. */
export const WEEKDAY_NAMES = [
  'Vasárnap',
  'Hétfő',
  'Kedd',
  'Szerda',
  'Csütörtök',
  'Péntek',
  'Szombat',
];
const WEEKDAY_ABBREVIATIONS = ['V', 'H', 'K', 'Sze', 'Cs', 'P', 'Szo'];

export const getCategoryName = ({ category }) => capitalize(CATEGORY_NAMES[category]);

export const CATEGORY_CHOICES = Object.keys(CATEGORY_NAMES).map((category) => ({
  id: category,
  name: getCategoryName({ category }),
}));

/** `H–P 09:00–17:00; Szo 09:00–12:00` */
export function summarizeHours({ hours }) {
  const runs = [];
  for (const { weekday, intervals } of getWeekTable(hours)) {
    const times = intervals.map(formatInterval).join(', ');
    const day = WEEKDAY_ABBREVIATIONS[weekday];
    if (runs.at(-1)?.times === times) runs.at(-1).days[1] = day;
    else runs.push({ days: [day], times });
  }
  const openRuns = runs.filter(({ times }) => times);
  return openRuns.map(({ days, times }) => `${days.join('–')} ${times}`).join('; ') || 'Ismeretlen';
}
