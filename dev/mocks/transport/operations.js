import {
  getSearchTerms,
  matchesSearchTerms,
  normalizeSearchText,
} from '@kapualj/domain/search-text';
import { createPatterns, findTrip, listDepartures } from './timetable.js';
import {
  ALERT,
  toDepartureRecord,
  toRouteRecord,
  toStopRecord,
  toTripDetails,
  toTripRecord,
} from './wire-records.js';

const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

/**
 * FUTÁR's operations over `lines`, by name. Each takes the query and the time in epoch seconds, and
 * returns the response's `data`, or nothing for an unknown id.
 */
export function createOperations(lines) {
  const patterns = createPatterns(lines);
  const routes = indexById(patterns.map(({ route }) => toRouteRecord(route)));
  const getRouteIds = ({ id }) => [
    ...new Set(
      patterns
        .filter(({ stops }) => stops.some((stop) => stop.id === id))
        .map(({ route }) => route.id),
    ),
  ];
  const stopsById = indexById(
    lines.flatMap(({ stops }) => stops.map((stop) => toStopRecord(stop, getRouteIds(stop)))),
  );

  const createData = (content, { stopIds = [], trips = [] } = {}) => ({
    ...content,
    class: content.list ? 'listWithReferences' : 'entryWithReferences',
    limitExceeded: false,
    references: {
      routes,
      stops: indexById(stopIds.map((id) => stopsById[id])),
      trips: indexById(trips.map(toTripRecord)),
      alerts: indexById([ALERT]),
    },
  });

  return {
    'stops-for-location'({ lat, lon, latSpan, lonSpan }) {
      const list = Object.values(stopsById).filter(
        (stop) => Math.abs(stop.lat - lat) <= latSpan && Math.abs(stop.lon - lon) <= lonSpan,
      );
      return createData({ list, outOfRange: false });
    },

    search({ query }) {
      const stopIds = Object.values(stopsById)
        .filter(({ name }) => matchesSearchTerms(normalizeSearchText(name), getSearchTerms(query)))
        .map(({ id }) => id);
      return createData({ entry: { query, stopIds, routeIds: [], alertIds: [] } }, { stopIds });
    },

    'alert-search': () => createData({ entry: { alertIds: [ALERT.id] } }),

    'arrivals-and-departures-for-stop'(query, time) {
      const { minutesBefore = 2, minutesAfter = 30, limit = 60 } = query;
      const stopIds = [query.stopId].flat().filter((id) => Object.hasOwn(stopsById, id));
      if (stopIds.length === 0) return undefined;
      const departures = listDepartures(
        patterns,
        stopIds,
        time - minutesBefore * 60,
        time + minutesAfter * 60,
      ).slice(0, limit);
      const entry = {
        stopId: stopIds[0],
        routeIds: stopIds.flatMap((id) => stopsById[id].routeIds),
        alertIds: [],
        nearbyStopIds: [],
        stopTimes: departures.map(toDepartureRecord),
      };
      return createData({ entry }, { stopIds, trips: departures.map(({ trip }) => trip) });
    },

    'trip-details'({ tripId = '' }, time) {
      const trip = findTrip(patterns, tripId);
      if (!trip) return undefined;
      const stopIds = trip.pattern.stops.map(({ id }) => id);
      return createData({ entry: toTripDetails(trip, time) }, { stopIds, trips: [trip] });
    },
  };
}
