import { findOsmCategory } from './categories.js';
import { toCellText } from './cell-text.js';
import { assertRowCount, createFileError } from './import-errors.js';

/** A way or relation has a position only if the query ends in `out center`. */
function toRecord(element, index) {
  const { type, id, tags, center } = element ?? {};
  const { lat, lon } = center ?? element ?? {};
  const getTag = (key) => toCellText(tags?.[key]);
  const street = getTag('addr:street') || getTag('addr:place');
  return {
    rowNumber: index + 1,
    osmId:
      ['node', 'way', 'relation'].includes(type) && Number.isSafeInteger(id)
        ? `${type}/${id}`
        : undefined,
    name: getTag('name') || getTag('name:hu'),
    category: findOsmCategory(getTag) ?? '',
    lat: toCellText(lat),
    lon: toCellText(lon),
    address: street,
    houseNumber: street && getTag('addr:housenumber'),
    postcode: getTag('addr:postcode'),
    settlement: getTag('addr:city'),
    phone: getTag('phone') || getTag('contact:phone') || getTag('contact:mobile'),
    web: getTag('website') || getTag('contact:website'),
    hours: getTag('opening_hours'),
  };
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createFileError('invalid_json', `is not valid JSON: ${error.message}`);
  }
}

/** Turns an Overpass API result into `{records, table, warnings}`, like `readTable`. */
export function readOverpass(text) {
  const { elements, remark } = parseJson(text) ?? {};
  if (!Array.isArray(elements)) {
    throw createFileError('not_overpass_json', 'has no "elements" array, as Overpass JSON does');
  }
  if (elements.length === 0) throw createFileError('empty_file', 'has no elements');
  assertRowCount(elements.length);
  return {
    table: null,
    records: elements.map(toRecord),
    // Overpass reports a timeout in `remark` and still sends what it has found.
    warnings: remark ? [{ code: 'incomplete_extract', value: toCellText(remark) }] : [],
  };
}
