import { formatDayMinute } from '@kapualj/domain/opening-hours';
import { normalizeSearchText } from '@kapualj/domain/search-text';

/** "Sz" abbreviates both szerda and szombat. */
export const AMBIGUOUS_DAY = 'sz';

// Indexed from Monday.
const DAY_NAMES = [
  'hetfo|he|h',
  'kedd|ke|k',
  'szerda|szer|sze',
  'csutortok|csut|cs',
  'pentek|pen|pe|p',
  'szombat|szomb|szom|szo',
  'vasarnap|vas|va|v',
].map((names) => names.split('|'));

const DAY = `(${[...DAY_NAMES.flat(), AMBIGUOUS_DAY].join('|')})`;
const TIME = String.raw`(\d{1,2})(?:[:.,]([0-5]\d)(?::00)?)?(?!\d)(?: ?ora|h)?`;
const RANGE_SEPARATOR = '(?:-?tol ?-? ?| ?- ?)';

const toDayIndex = (name) =>
  name === AMBIGUOUS_DAY ? name : DAY_NAMES.findIndex((names) => names.includes(name));

function createTimeToken([openHour, openMinute, closeHour, closeMinute]) {
  const open = openHour * 60 + Number(openMinute ?? 0);
  const close = closeHour * 60 + Number(closeMinute ?? 0);
  if (open >= 24 * 60 || close > 24 * 60) return null;
  return {
    interval: { open: formatDayMinute(open), close: formatDayMinute(close) },
    // "9-5" closes at 17:00 in speech and at 05:00 on a 24-hour clock.
    isAmbiguous: !closeMinute && /^[1-9]$/.test(closeHour) && close <= open && openHour <= 12,
  };
}

const TOKEN_RULES = [
  [`${TIME}${RANGE_SEPARATOR}${TIME}(?:-?ig)?`, createTimeToken],
  ['non[ -]?stop|ejjel[ -]nappal|24/7|24 ora(?:s|ban)?', () => createTimeToken([0, 0, 24, 0])],
  ['zarva|szunnap', () => ({ interval: null })],
  ['(?:hetkoz|munka)nap(?:okon|on|ok)?', () => ({ dayRange: [0, 4] })],
  ['hetvege(?:n|ken)?', () => ({ dayRange: [5, 6] })],
  ['minden ?nap|naponta', () => ({ dayRange: [0, 6] })],
  ['(?:unnep|munkaszuneti )nap(?:okon|on|ok)?', () => ({ dayRange: [] })],
  [`${DAY}[.]?${RANGE_SEPARATOR}${DAY}(?:-?ig)?`, (names) => ({ dayRange: names.map(toDayIndex) })],
  [`${DAY}(?:[eo]?n)?`, ([name]) => ({ dayRange: [name, name].map(toDayIndex) })],
  ['nyitva(?: ?tartas)?|es|kozott', () => ({})],
].map(([source, createToken]) => ({
  pattern: new RegExp(`(?:${source})(?![a-z])[ ,;:.|/()]*(?:- ?(?=\\d|zarva))?`, 'y'),
  createToken,
}));

function readToken(text, index) {
  for (const { pattern, createToken } of TOKEN_RULES) {
    pattern.lastIndex = index;
    const match = pattern.exec(text);
    if (match) return { token: createToken(match.slice(1)), endIndex: pattern.lastIndex };
  }
  return { token: null };
}

/**
 * Splits Hungarian opening hours into `{dayRange: [first, last]}` and `{interval}` tokens, where a
 * `null` interval means closed. Returns `null` if any word is unknown, since it may be a condition.
 */
export function tokenizeTypedHours(typedText) {
  const text = normalizeSearchText(typedText).replace(/[\u2010-\u2015\u2212]/g, '-');
  const tokens = [];
  for (let index = 0; index < text.length;) {
    const { token, endIndex } = readToken(text, index);
    if (!token) return null;
    if ('dayRange' in token || 'interval' in token) tokens.push(token);
    index = endIndex;
  }
  return tokens;
}
