import { normalizeSearchText } from '@kapualj/domain/search-text';

const ROMAN_ONES = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];

const POSTCODE = /(?<![\w/-])(?:h-)?([1-9]\d{3})(?![\w/-])/;
const CITY = /\b(?:budapest|bp)\b\.?/;
// A bare numeral counts only before a comma, because streets such as II. János Pál pápa tér exist.
const DISTRICT_NUMBER =
  /\b([ivx]+|\d\d?)\.? ?ker(?:ulete?)?\b\.?|(?<=\b(?:budapest|bp\.?),? )([ivx]+)\.?(?=,|$)/;
const STREET_OR_BUILDING_PART =
  /\d|\b(utca|u|ut|utja|ter|tere|korut|krt|koz|sor|setany|rakpart|park|kert|fsz|foldszint|emelet)\b/;

const toRomanNumeral = (number) => 'x'.repeat(number / 10) + ROMAN_ONES[number % 10];

/**
 * Splits an address into `{postcode, districtNumeral, isInBudapest, names, street}`, normalised.
 * `names` are the other comma-separated parts, such as a settlement.
 */
export function splitAddress(address) {
  const text = normalizeSearchText(address);
  const districtMatch = DISTRICT_NUMBER.exec(text);
  const parts = [DISTRICT_NUMBER, POSTCODE, CITY]
    .reduce((rest, pattern) => rest.replace(pattern, ','), text)
    .split(',')
    .map((part) => part.trim())
    .filter((part) => /\w/.test(part));
  const streetParts = parts.filter((part) => STREET_OR_BUILDING_PART.test(part));
  return {
    postcode: POSTCODE.exec(text)?.[1],
    districtNumeral: districtMatch?.[1] ?? districtMatch?.[2],
    isInBudapest: CITY.test(text),
    names: streetParts.length > 0 ? parts.filter((part) => !streetParts.includes(part)) : [],
    street: (streetParts.length > 0 ? streetParts : parts).join(' '),
  };
}

/**
 * Whether a record's postcode or settlement is the district's: `inside`, `outside` or `unknown`.
 * Streets of the same name exist all over the country, and in several districts of Budapest.
 */
export function getLocality({ postcode = '', settlement = '', address = '' }, district) {
  const parts = splitAddress(`${postcode}, ${settlement}, ${address}`);
  const { districtNumeral } = parts;
  // A Budapest postcode holds the district's number, except those of post-office boxes, from 1240.
  const postcodeDistrict = Number(/^1(0[1-9]|1\d|2[0-3])/.exec(parts.postcode)?.[1]);
  const districtName = normalizeSearchText(district.name);

  const hasOwnNumber =
    district.number !== null &&
    ([postcodeDistrict, Number(districtNumeral)].includes(district.number) ||
      districtNumeral === toRomanNumeral(district.number) ||
      (parts.isInBudapest && parts.street.startsWith(`${toRomanNumeral(district.number)}. `)));
  const hasOwnName = [...parts.names, parts.street].some((part) =>
    `${part.replace(/^\W+|\W+$/g, '')} `.startsWith(`${districtName} `),
  );
  if (hasOwnNumber || hasOwnName) return 'inside';

  const isOtherDistrict = district.number !== null && Boolean(postcodeDistrict || districtNumeral);
  const isOtherSettlement = parts.postcode
    ? !parts.postcode.startsWith('1')
    : !parts.isInBudapest && parts.names.length > 0;
  return isOtherDistrict || isOtherSettlement ? 'outside' : 'unknown';
}
