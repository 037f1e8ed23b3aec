import { MAX_IMPORT_COLUMNS } from '@kapualj/domain/place-import';
import { normalizeSearchText } from '@kapualj/domain/search-text';
import { HEADER_SEARCH_ROW_COUNT } from './import-errors.js';

// The first match decides, so "E-mail cím" is skipped and "Település neve" is a settlement.
const TITLE_PATTERNS = [
  ['', /\b(e ?mail|fax|kapcsolattarto|vezeto|fenntarto|tulajdonos|levelezesi)\b/],
  ['workdays', /\b(hetkoznap|munkanap|h p\b|hetfo(tol)? pentek)/],
  ['weekend', /\b(hetvege|szo? v\b|szombat (es )?vasarnap)/],
  ['monday', /\b(hetfo|monday)\b|^h$/],
  ['tuesday', /\b(kedd|tuesday)\b|^k$/],
  ['wednesday', /\b(szerda|wednesday)\b|^sze$/],
  ['thursday', /\b(csutortok|thursday)\b|^cs(ut)?$/],
  ['friday', /\b(pentek|friday)\b|^p$/],
  ['saturday', /\b(szombat|saturday)\b|^szo$/],
  ['sunday', /\b(vasarnap|sunday)\b|^v(as)?$/],
  ['hours', /\b(nyitva ?tartas(a|i ido)?|(opening )?hours)\b/],
  ['web', /\b(web( ?cim|oldal|lap|site)?|honlap(ja)?|url)\b/],
  ['phone', /\b(telefon(szama?)?|tel|phone)\b/],
  ['lat', /\b(szelessegi?|lat(itude)?)\b/],
  ['lon', /\b(hosszusagi?|lng|lon(gitude)?)\b/],
  ['postcode', /\b(iranyitoszam|ir ?sz(am)?|postcode|zip)\b/],
  ['settlement', /\b(telepules|helyseg|varos|kerulet|city)\b/],
  ['address', /\b(cime?|utca|kozterulet|address)\b/],
  ['houseNumber', /\b(hazszam|hsz)\b/],
  ['category', /\b(kategoria(ja)?|tipusa?|category)\b/],
  ['name', /\b((ceg|uzlet|intezmeny)?neve?|(meg|el)nevezese?|name)\b/],
];

// A longer title is an explanation, which mentions known words in passing.
const MAX_TITLE_LENGTH = 100;

function matchTitle(title) {
  if (title.length > MAX_TITLE_LENGTH) return { field: '' };
  const words = normalizeSearchText(title)
    .replace(/[^a-z]+/g, ' ')
    .trim();
  const [field = '', pattern] = TITLE_PATTERNS.find((entry) => entry[1].test(words)) ?? [];
  return { field, isExact: pattern?.exec(words)[0] === words };
}

/** The field of each title. Titles that compete equally for a field are left for staff to map. */
function detectFields(titles) {
  const matches = titles.map(matchTitle);
  return matches.map((match) => {
    const isContested = matches.some(
      (other) => other !== match && other.field === match.field && other.isExact >= match.isExact,
    );
    return isContested ? '' : match.field;
  });
}

const countDistinctValues = (values) => new Set(values.filter(Boolean)).size;

/** The first of `items` with the highest score. */
export const selectBest = (items, getScore) =>
  items.reduce((best, item) => (getScore(item) > getScore(best) ? item : best));

/**
 * Finds the header below any title rows: `{index, fields, score}`. It is the first row with the most
 * known titles or, if no row has two, with the most values.
 */
export function findHeader(rows) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }, index) => {
    const fields = detectFields(cells);
    // Values such as "Fő utca 4." and "kedd 9-17" hold title words too, but titles rarely hold digits.
    const fieldCount = countDistinctValues(fields) - cells.filter((cell) => /\d/.test(cell)).length;
    const score = fieldCount > 1 ? MAX_IMPORT_COLUMNS + fieldCount : countDistinctValues(cells);
    return { index, fields, score };
  });
  return selectBest([{ index: 0, fields: [], score: 0 }, ...candidates], ({ score }) => score);
}
