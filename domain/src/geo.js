import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import CheapRuler from 'cheap-ruler';
import { z } from 'zod';

// The flat-earth approximation at Budapest's latitude is within 0.3% anywhere in the city.
const BUDAPEST_LATITUDE = 47.5;

/** Measures in metres; takes GeoJSON `[lon, lat]` coordinates. */
export const ruler = new CheapRuler(BUDAPEST_LATITUDE, 'meters');

const polygonCoordinatesSchema = z.array(z.array(z.array(z.number()).min(2)).min(4)).min(1);

/** A GeoJSON Polygon or MultiPolygon geometry. */
export const boundarySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: polygonCoordinatesSchema }),
  z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(polygonCoordinatesSchema).min(1),
  }),
]);

export const toCoordinates = ({ lat, lon }) => [lon, lat];

export const toPosition = ([lon, lat]) => ({ lat, lon });

export const getDistanceMeters = (from, to) =>
  ruler.distance(toCoordinates(from), toCoordinates(to));

export const isInsideBoundary = (position, boundary) =>
  booleanPointInPolygon(toCoordinates(position), boundary);
