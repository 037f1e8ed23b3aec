import { CATEGORY_NAMES } from '@kapualj/domain/place-import';
import { normalizeSearchText } from '@kapualj/domain/search-text';

const SYNONYMS = {
  sight: 'látnivalók nevezetesség műemlék emlékmű szobor múzeum galéria park játszótér templom',
  food: 'étel-és-ital vendéglátás vendéglátóhely étterem vendéglő kávézó cukrászda söröző büfé',
  shop: 'üzletek bolt áruház piac pékség gyógyszertár patika szolgáltatás',
  institution: 'intézmények közintézmény hivatal posta iskola óvoda bölcsőde könyvtár rendelő',
};

const toCategoryKey = (text) => normalizeSearchText(text).replace(/[^a-z]/g, '');

const CATEGORY_BY_KEY = new Map(
  Object.entries(SYNONYMS).flatMap(([category, synonyms]) =>
    [category, CATEGORY_NAMES[category], ...synonyms.split(' ')].map((text) => [
      toCategoryKey(text),
      category,
    ]),
  ),
);

/** The category that `text` names, in any case and with or without accents. */
export const findCategory = (text) => CATEGORY_BY_KEY.get(toCategoryKey(text));

// The first match decides. Lodging and commercial services count as shops.
const OSM_TAG_RULES = [
  ['amenity', /^(restaurant|fast_food|cafe|pub|bar|biergarten|food_court|ice_cream)$/, 'food'],
  ['tourism', /^(attraction|museum|gallery|artwork|viewpoint|zoo|aquarium|theme_park)$/, 'sight'],
  ['amenity', /^(place_of_worship|fountain)$/, 'sight'],
  ['amenity', /^(pharmacy|marketplace|bank|atm|bureau_de_change|veterinary|nightclub)$/, 'shop'],
  ['amenity', /^(fuel|charging_station|parcel_locker|car_\w+|\w+_rental)$/, 'shop'],
  ['shop', /./, 'shop'],
  ['amenity', /./, 'institution'],
  ['tourism', /^(hotel|hostel|motel|guest_house|apartment)$/, 'shop'],
  ['leisure', /^(park|garden|playground|dog_park|nature_reserve)$/, 'sight'],
  ['leisure', /^(fitness_centre|escape_game|bowling_alley|sauna)$/, 'shop'],
  ['historic', /./, 'sight'],
  ['craft', /./, 'shop'],
  ...['leisure', 'tourism', 'healthcare', 'office'].map((key) => [key, /./, 'institution']),
];

/** The category of an OpenStreetMap element, whose tags `getTag(key)` reads. */
export const findOsmCategory = (getTag) =>
  OSM_TAG_RULES.find(([key, pattern]) => pattern.test(getTag(key)))?.[2];
