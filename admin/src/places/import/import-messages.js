import { CATEGORY_NAMES, TEMPLATE_TITLES, WEEKDAY_FIELDS } from '@kapualj/domain/place-import';
import { WEEKDAYS_FROM_MONDAY } from '@kapualj/domain/opening-hours';
import { MAX_PLACE_ADDRESS_LENGTH, MAX_PLACE_NAME_LENGTH } from '@kapualj/domain/places';
import { WEEKDAY_NAMES } from '../place-display.js';

export const FIELD_NAMES = {
  ...TEMPLATE_TITLES,
  postcode: 'Irányítószám',
  settlement: 'Település',
  houseNumber: 'Házszám',
  ...Object.fromEntries(
    WEEKDAYS_FROM_MONDAY.map((day) => [WEEKDAY_FIELDS[day], WEEKDAY_NAMES[day]]),
  ),
  workdays: 'Hétköznap',
  weekend: 'Hétvége',
};

/** The causes of rejected rows and the warnings, by code. */
export const ROW_MESSAGES = {
  missing_name: 'Nincs neve',
  name_too_long: `A név hosszabb ${MAX_PLACE_NAME_LENGTH} karakternél`,
  address_too_long: `A cím hosszabb ${MAX_PLACE_ADDRESS_LENGTH} karakternél`,
  too_many_cells: 'Több cellából áll, mint a fejléc: egy érték elválasztójelet tartalmazhat',
  outside_district: 'A kerületen kívül van',
  address_not_found: 'A cím nem található a kerület térképén',
  missing_locality: 'A címből nem derül ki, hogy a kerületben van-e',
  missing_position: 'Nincs se címe, se koordinátája',
  invalid_coordinates: 'A koordináta hiányos, vagy nem tizedes fok (például 47,4925)',
  swapped_coordinates: 'A szélesség és a hosszúság fel van cserélve',
  missing_category: 'Nincs kategóriája: válasszon alapértelmezett kategóriát',
  unknown_category: `Ismeretlen kategória (lehet: ${Object.values(CATEGORY_NAMES).join(', ')})`,
  duplicate_row: 'Ugyanez a hely egy korábbi sorban is szerepel',
  deleted_by_staff: 'Egy munkatárs korábban törölte',
  approximate_position: 'Közelítő hely a cím alapján',
  hours_not_weekly: 'A nyitvatartás nem írható le heti táblázattal, ezért ismeretlen lesz',
  hours_ambiguous:
    'A nyitvatartás többféleképpen érthető, ezért ismeretlen lesz (minta: H-Szo 9-17)',
  invalid_phone: 'A telefonszám hibás, ezért kimarad',
  invalid_web: 'A honlap címe hibás, ezért kimarad',
  edits_kept: 'A kézzel átírt adatok megmaradnak',
  sheet_skipped: 'Egy másik munkalap kimarad',
  incomplete_extract: 'Az Overpass-lekérdezés hibával állt le, a fájl hiányos lehet',
};

export const listFieldNames = (fields) =>
  fields.map((field) => FIELD_NAMES[field] ?? 'Hely a térképen').join(', ');

export function describeValue({ code, value }) {
  if (code === 'edits_kept') return listFieldNames(value.split(','));
  return code === 'duplicate_row' ? `${value}. sor` : value;
}
