import { isInsideBoundary } from '@kapualj/domain/geo';
import { locateAddress } from '@kapualj/domain/streets';
import { getLocality } from './address-locality.js';

const DECIMAL_DEGREES = /^'?([+-]?\d+(?:\.\d+)?(?:e[+-]?\d+)?) ?°? ?[NEÉK]?$/i;

const parseDegrees = (text = '') =>
  Number(DECIMAL_DEGREES.exec(text.normalize('NFKC').replace(',', '.'))?.[1]);

function locateByCoordinates(record, { boundary }) {
  const [lat, lon] = [record.lat, record.lon].map(parseDegrees);
  const value = [record.lat, record.lon].join('; ');
  if (!Number.isFinite(lat + lon)) return { code: 'invalid_coordinates', value };
  if (isInsideBoundary({ lat, lon }, boundary)) return { position: { lat, lon } };
  const areSwapped = isInsideBoundary({ lat: lon, lon: lat }, boundary);
  return { code: areSwapped ? 'swapped_coordinates' : 'outside_district', value };
}

function locateByAddress(record, district, { assumeDistrict }) {
  const value = [record.postcode, record.settlement, record.address].filter(Boolean).join(', ');
  const locality = getLocality(record, district);
  if (locality === 'outside') return { code: 'outside_district', value };
  if (!record.address) return { code: 'missing_position', value };
  const match = locateAddress(district.streets, record.address);
  if (!match) return { code: 'address_not_found', value };
  if (locality === 'unknown' && !assumeDistrict) return { code: 'missing_locality', value };
  return { position: match.position, code: 'approximate_position', value: match.label };
}

/** `{position, code, value}`. Without a `position`, `code` is the cause; with one, a warning. */
export const locateRecord = (record, district, options) =>
  record.lat || record.lon
    ? locateByCoordinates(record, district)
    : locateByAddress(record, district, options);
