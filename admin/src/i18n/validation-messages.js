import { formatNumber } from '@kapualj/domain/format';
import { parseLocalDateTime } from '../form/typed-values.js';

export const INVALID_VALUE_MESSAGE = 'Ez az érték nem megfelelő.';
export const INVALID_DATE_MESSAGE = 'Így írja be a napot: 2027. 03. 28.';
const REQUIRED_MESSAGE = 'Kötelező megadni.';

const FORMAT_MESSAGES = {
  email: 'Így írja be az e-mail-címet: nev@pelda.hu',
  url: 'Teljes webcímet írjon be, https:// kezdettel.',
  date: INVALID_DATE_MESSAGE,
};

/** Why `text`, typed into a date and time field, names no instant. */
export const describeInvalidDateTime = (text) =>
  parseLocalDateTime(text)
    ? 'Ez az időpont nem létezik: ezen a napon 02:00-ról 03:00-ra állítják az órát.'
    : 'Így írja be a napot és az időt: 2027. 03. 28. 19:00';

function describeMinimum({ origin, minimum, inclusive }) {
  const limit = formatNumber(Number(minimum));
  if (origin === 'array') return `Legalább ${limit} elem szükséges.`;
  if (origin === 'string') {
    return minimum === 1 ? REQUIRED_MESSAGE : `Legalább ${limit} karakter szükséges.`;
  }
  return inclusive ? `Legalább ${limit} legyen.` : `Nagyobb legyen, mint ${limit}.`;
}

function describeMaximum({ origin, maximum }) {
  const unit = { string: ' karakter', array: ' elem' }[origin] ?? '';
  return `Legfeljebb ${formatNumber(Number(maximum))}${unit} lehet.`;
}

/** A zod error map. */
export function describeIssue(issue) {
  if ((issue.input ?? '') === '') return REQUIRED_MESSAGE;
  if (issue.code === 'too_small') return describeMinimum(issue);
  if (issue.code === 'too_big') return describeMaximum(issue);
  if (issue.format === 'datetime') return describeInvalidDateTime(issue.input);
  if (['int', 'number'].includes(issue.expected)) return 'Egész számot írjon be.';
  return FORMAT_MESSAGES[issue.format] ?? INVALID_VALUE_MESSAGE;
}
