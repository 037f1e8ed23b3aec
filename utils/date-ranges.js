import { addCalendarDays, getMonthStart, getWeekday } from '@kapualj/domain/budapest-time';

export const DAYS_PER_WEEK = 7;

/** Weeks start on Monday. */
const getWeekStart = (day) => addCalendarDays(day, -((getWeekday(day) + 6) % DAYS_PER_WEEK));

/** The named `{from, to}` ranges of calendar days that the event filter offers on `today`. */
export function getPresetRanges(today) {
  const tomorrow = addCalendarDays(today, 1);
  const saturday = addCalendarDays(getWeekStart(today), 5);
  const sunday = addCalendarDays(saturday, 1);
  return {
    today: { from: today, to: today },
    tomorrow: { from: tomorrow, to: tomorrow },
    weekend: { from: today > saturday ? today : saturday, to: sunday },
    week: { from: today, to: sunday },
    month: { from: today, to: addCalendarDays(getMonthStart(today, 1), -1) },
  };
}

/** The weeks of a month, as rows of seven calendar days with null for the days outside it. */
export function getMonthWeeks(monthStart) {
  const monthEnd = getMonthStart(monthStart, 1);
  const weeks = [];
  let monday = getWeekStart(monthStart);
  for (; monday < monthEnd; monday = addCalendarDays(monday, DAYS_PER_WEEK)) {
    const days = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
      addCalendarDays(monday, index),
    );
    weeks.push(days.map((day) => (day >= monthStart && day < monthEnd ? day : null)));
  }
  return weeks;
}

/** A first tap selects `day` alone, and a second one extends the range to it. */
export function selectRangeDay(range, day) {
  if (!range || range.from !== range.to) return { from: day, to: day };
  const [from, to] = [range.from, day].sort();
  return { from, to };
}
