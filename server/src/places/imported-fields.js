/** The properties of each field that an import can set. A position changes as a whole. */
export const PROPERTIES_BY_FIELD = {
  name: ['name'],
  category: ['category'],
  position: ['lat', 'lon'],
  address: ['address'],
  phone: ['phone'],
  web: ['web'],
  hours: ['hours'],
};

const FIELDS = Object.keys(PROPERTIES_BY_FIELD);

/**
 * The fields in which `next` differs from `current`. Both hold `hours` as JSON text, and a property
 * that `next` leaves undefined is unchanged.
 */
export const getChangedFields = (current, next) =>
  FIELDS.filter((field) =>
    PROPERTIES_BY_FIELD[field].some((key) => next[key] !== undefined && next[key] !== current[key]),
  );

/** The values of a place about which nothing is known. */
export const BLANK_PLACE = { address: '', phone: null, web: null, hours: '[]' };
