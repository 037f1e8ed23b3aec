import { toCalendarDate } from '@kapualj/domain/budapest-time';
import { toPosition } from '@kapualj/domain/geo';
import polyline from '@mapbox/polyline';
import { getScheduledTime, getVehiclePosition } from './timetable.js';

const toTranslatedString = (text) => ({ translations: { hu: text }, someTranslation: text });

export const ALERT = {
  id: 'BKK_bkkinfo-1001',
  timestamp: 1_767_225_600,
  modifiedTime: 1_767_225_600,
  routeIds: ['BKK_0090'],
  stopIds: [],
  routes: [],
  vehicleRouteTypes: ['BUS'],
  header: toTranslatedString('A 9-es busz vasárnap terelve jár.'),
  description: toTranslatedString(
    '<p>Burkolatjavítás miatt a <strong>9-es busz</strong> vasárnap 8&nbsp;és 16 óra között terelt útvonalon közlekedik.</p><p>A menetidő néhány perccel hosszabb lehet.</p>',
  ),
};

const getAlertIds = ({ pattern }) => (ALERT.routeIds.includes(pattern.route.id) ? [ALERT.id] : []);

const getServiceDate = ({ startTime }) => toCalendarDate(startTime * 1000).replaceAll('-', '');

export const toRouteRecord = (route) => ({
  ...route,
  agencyId: 'BKK_BKK',
  bikesAllowed: false,
  sortOrder: 0,
  style: {
    color: route.color,
    groupId: 0,
    icon: { type: 'BOX', text: route.shortName, textColor: route.textColor },
    vehicleIcon: { name: route.type.toLowerCase() },
  },
});

export const toStopRecord = (stop, routeIds) => ({
  ...stop,
  routeIds,
  direction: '',
  locationType: 0,
  wheelchairBoarding: true,
  style: { colors: [] },
});

export const toTripRecord = ({ id, pattern }) => ({
  id,
  routeId: pattern.route.id,
  shapeId: pattern.id,
  serviceId: 'BKK_DAILY',
  tripHeadsign: pattern.headsign,
  bikesAllowed: false,
  wheelchairAccessible: true,
});

/** A first stop has no arrival, a last stop no departure, and an untracked trip no predictions. */
function toStopTime(trip, stopIndex) {
  const { stops, headsign } = trip.pattern;
  const time = getScheduledTime(trip, stopIndex);
  const predictedTime = trip.delaySeconds === undefined ? undefined : time + trip.delaySeconds;
  return {
    stopId: stops[stopIndex].id,
    stopSequence: stopIndex + 1,
    stopHeadsign: headsign,
    ...(stopIndex > 0 && { arrivalTime: time, predictedArrivalTime: predictedTime }),
    ...(stopIndex < stops.length - 1 && {
      departureTime: time,
      predictedDepartureTime: predictedTime,
    }),
  };
}

export const toDepartureRecord = ({ trip, stopIndex }) => ({
  ...toStopTime(trip, stopIndex),
  tripId: trip.id,
  serviceDate: getServiceDate(trip),
  canceled: Boolean(trip.isCancelled),
  alertIds: getAlertIds(trip),
  wheelchairAccessible: true,
  mayRequireBooking: false,
});

export function toTripDetails(trip, time) {
  const { stops, shape } = trip.pattern;
  const location = getVehiclePosition(trip, time);
  const points = polyline.encode(shape.map(toPosition).map(({ lat, lon }) => [lat, lon]));
  return {
    tripId: trip.id,
    serviceDate: getServiceDate(trip),
    alertIds: getAlertIds(trip),
    mayRequireBooking: false,
    polyline: { points, length: shape.length, levels: '' },
    stopTimes: stops.map((stop, index) => ({ ...toStopTime(trip, index), requiresBooking: false })),
    vehicle: location && {
      vehicleId: `${trip.id}_vehicle`,
      tripId: trip.id,
      location,
      lastUpdateTime: time,
      status: 'IN_TRANSIT_TO',
      congestionLevel: 'UNKNOWN',
      deviated: false,
      wheelchairAccessible: true,
    },
  };
}
