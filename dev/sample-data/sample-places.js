import { isInsideBoundary, toPosition } from '@kapualj/domain/geo';
import { normalizeSearchText } from '@kapualj/domain/search-text';
import { locateAddress } from '@kapualj/domain/streets';
import { parseTypedHours } from '@kapualj/server/place-import/typed-hours';
import { SAMPLE_PLACES, VENUE_NAMES } from './place-list.js';

const ROWS = Object.entries(SAMPLE_PLACES).flatMap(([category, rows]) =>
  rows.map(([name, address, hours, ...coverIcons]) => ({
    name,
    category,
    address,
    hours,
    coverIcons,
  })),
);

/** Spreads the venues over the streets of a district that lacks Dunaliget's. */
function relocateVenues({ streets, boundary }) {
  const innerStreets = streets.filter(
    ({ center, houses }) => houses.length > 0 && isInsideBoundary(toPosition(center), boundary),
  );
  const step = Math.floor(innerStreets.length / VENUE_NAMES.length);
  return ROWS.filter(({ name }) => VENUE_NAMES.includes(name)).map((row, index) => ({
    ...row,
    address: innerStreets[index * step].name,
  }));
}

/** The sample places on `districtMap`, with `coverIcons` where a place has `photos`. */
export function createSamplePlaces(districtMap, isRealDistrict = false) {
  return (isRealDistrict ? relocateVenues(districtMap) : ROWS).map((row, index) => {
    const hasContacts = row.category !== 'sight' || /^[A-Z]/.test(row.hours);
    const slug = normalizeSearchText(row.name).replace(/\W+/g, '-');
    return {
      ...row,
      ...locateAddress(districtMap.streets, row.address).position,
      hours: row.hours ? parseTypedHours(row.hours).hours : [],
      phone: hasContacts ? `+36 1 555 0${110 + index}` : null,
      web: hasContacts ? `https://${slug}.example` : null,
    };
  });
}
