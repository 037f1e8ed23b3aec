import { WEEKDAYS_FROM_MONDAY } from '@kapualj/domain/opening-hours';
import { placeInputSchema } from '@kapualj/domain/places';
import { createPlace } from '@kapualj/server/places/place-store';

/** The same interval on each of `weekdays`. */
export const createHours = (open, close, weekdays = WEEKDAYS_FROM_MONDAY) =>
  weekdays.map((weekday) => ({ weekday, open, close }));

/** A valid body for `POST /staff/places`, at the centre of the backend's district. */
export const createPlaceInput = ({ context }, overrides) => ({
  name: 'Próba Közösségi Ház',
  category: 'institution',
  address: 'Hársfa utca 1.',
  ...context.districtMap.center,
  ...overrides,
});

/** Stores a place and returns its staff record. */
export const createTestPlace = (backend, overrides) =>
  createPlace(backend.context, placeInputSchema.parse(createPlaceInput(backend, overrides)));
