import { AMBIGUOUS_DAY, tokenizeTypedHours } from './typed-hours-tokens.js';

const WEDNESDAY_INDEX = 2;
const SATURDAY_INDEX = 5;
const AMBIGUOUS_RESULT = { warningCode: 'hours_ambiguous' };

const isDayToken = (token) => 'dayRange' in token;

const expandDayRange = ([first, last]) =>
  first === undefined
    ? []
    : Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, offset) => (first + offset) % 7);

const listDays = (tokens) =>
  tokens.filter(isDayToken).flatMap(({ dayRange }) => expandDayRange(dayRange));

function replaceAmbiguousDays(tokens, dayIndexes) {
  const remainingIndexes = [...dayIndexes];
  const resolveDay = (day) => (day === AMBIGUOUS_DAY ? remainingIndexes.shift() : day);
  return tokens.map((token) =>
    isDayToken(token)
      ? { dayRange: toDayRange([...new Set(token.dayRange)].map(resolveDay)) }
      : token,
  );
}

const toDayRange = (days) => [days[0], days.at(-1)];

/** Reads each "Sz" in the only way that names the days in order, or returns `null`. */
function resolveAmbiguousDays(tokens) {
  const ambiguousCount = tokens.filter(({ dayRange }) => dayRange?.includes(AMBIGUOUS_DAY)).length;
  if (ambiguousCount === 0) return tokens;
  const readings = [[WEDNESDAY_INDEX], [SATURDAY_INDEX], [WEDNESDAY_INDEX, SATURDAY_INDEX]]
    .filter(({ length }) => length === ambiguousCount)
    .map((dayIndexes) => replaceAmbiguousDays(tokens, dayIndexes))
    .filter((reading) => listDays(reading).every((day, index, days) => !(days[index - 1] >= day)));
  return readings.length === 1 ? readings[0] : null;
}

/** Pairs each run of days with the run of times after it, or before it if the text starts with one. */
function groupRules(tokens) {
  const groups = [];
  tokens.forEach((token, index) => {
    const isLeadingKind = (other) => isDayToken(other) === isDayToken(tokens[0]);
    if (index === 0 || (isLeadingKind(token) && !isLeadingKind(tokens[index - 1]))) groups.push([]);
    groups.at(-1).push(token);
  });
  return groups.map((group) => ({
    hasDays: group.some(isDayToken),
    days: listDays(group),
    intervals: group.filter((token) => !isDayToken(token)).map(({ interval }) => interval),
  }));
}

/** Times with no days hold for every day, except days that are named as closed: "9-17, V zárva". */
function addImpliedDays(tokens) {
  const firstDayIndex = tokens.findIndex(isDayToken);
  const laterTokens = firstDayIndex < 0 ? [] : tokens.slice(firstDayIndex);
  const isEveryDay =
    firstDayIndex !== 0 &&
    !laterTokens.at(-1)?.dayRange &&
    !laterTokens.some(({ interval }) => interval);
  return isEveryDay ? [{ dayRange: [0, 6] }, ...tokens] : tokens;
}

const isCompleteRule = ({ hasDays, intervals }) =>
  hasDays && (intervals.length === 1 || (intervals.length > 1 && intervals.every(Boolean)));

const getEndTime = ({ open, close }) => (close > open ? close : '24:00');

const areOverlapping = (first, second) =>
  !first || !second || (first.open < getEndTime(second) && second.open < getEndTime(first));

/**
 * The intervals of a day that `rules` all name. A rule for fewer days is an exception to a wider one
 * that it contradicts ("H-P 8-16, P 8-12"). If it could be an addition too, the result is `null`.
 */
function combineRules(rules) {
  const dayCount = Math.min(...rules.map(({ days }) => days.length));
  const getIntervals = (isNarrowest) =>
    rules
      .filter(({ days }) => (days.length === dayCount) === isNarrowest)
      .flatMap(({ intervals }) => intervals);
  const [intervals, widerIntervals] = [getIntervals(true), getIntervals(false)];
  const isException = widerIntervals.some((wider) =>
    intervals.some((interval) => areOverlapping(wider, interval)),
  );
  return widerIntervals.length === 0 || isException ? intervals.filter(Boolean) : null;
}

/**
 * Reads hours as people type them (`H-P 9:00-17:30, Szo 9-13`) into `{hours}` or `{warningCode}`.
 * Returns `null` for text that is not in this notation.
 */
export function parseTypedHours(text) {
  const typedTokens = tokenizeTypedHours(text);
  if (!typedTokens) return null;
  const tokens = resolveAmbiguousDays(typedTokens);
  if (!tokens || tokens.some(({ isAmbiguous }) => isAmbiguous)) return AMBIGUOUS_RESULT;
  const rules = groupRules(addImpliedDays(tokens));
  if (!rules.every(isCompleteRule)) return AMBIGUOUS_RESULT;

  const hours = [];
  for (let dayIndex = 0; dayIndex < 7; dayIndex += 1) {
    const intervals = combineRules(rules.filter(({ days }) => days.includes(dayIndex)));
    if (!intervals) return AMBIGUOUS_RESULT;
    hours.push(...intervals.map((interval) => ({ weekday: (dayIndex + 1) % 7, ...interval })));
  }
  return { hours };
}
