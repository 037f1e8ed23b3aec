import { getExpectedTime } from '@kapualj/domain/transport';
import polyline from '@mapbox/polyline';
import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { convertHtmlToText } from '../html/plain-text.js';

extend([a11yPlugin]);

const PLATFORM_LOCATION_TYPE = 0;
const DEFAULT_ROUTE_COLOR = '475569';

const toInstant = (epochSeconds) =>
  epochSeconds ? new Date(epochSeconds * 1000).toISOString() : null;

const toText = (translatedString) =>
  convertHtmlToText(translatedString?.translations?.hu ?? translatedString?.someTranslation ?? '');

/** White on BKK's bus blue is hard to read, so a colour is adjusted until its text meets WCAG AA. */
function toRoute({ shortName, color, textColor, style }) {
  const hasDarkText = colord(`#${style?.icon?.textColor ?? textColor ?? 'FFFFFF'}`).isDark();
  const foreground = hasDarkText ? '#000000' : '#ffffff';
  let background = colord(`#${style?.color ?? color ?? DEFAULT_ROUTE_COLOR}`);
  while (!background.isReadable(foreground)) {
    background = background.lighten(hasDarkText ? 0.02 : -0.02);
  }
  return { name: shortName ?? style.icon.text, color: background.toHex(), textColor: foreground };
}

const resolveRoutes = (routeIds, { routes }) =>
  routeIds.filter((id) => routes?.[id]).map((id) => toRoute(routes[id]));

const resolveAlerts = (alertIds, references) =>
  [...new Set(alertIds)]
    .map((id) => references.alerts?.[id])
    .filter(Boolean)
    .map(({ id, header, description, routeIds, stopIds }) => ({
      id,
      title: toText(header),
      description: toText(description),
      routes: resolveRoutes(routeIds, references),
      routeIds,
      platformIds: stopIds,
    }));

/** A trip's last stop has only arrival times, and an unscheduled trip only predictions. */
function toTimes(stopTime) {
  const predictedAt = toInstant(stopTime.predictedDepartureTime ?? stopTime.predictedArrivalTime);
  const scheduledAt = toInstant(stopTime.departureTime ?? stopTime.arrivalTime) ?? predictedAt;
  return { scheduledAt, predictedAt };
}

export const parsePlatforms = ({ list, references = {} }) =>
  list
    .filter(({ locationType }) => locationType === PLATFORM_LOCATION_TYPE)
    .map(({ id, name, lat, lon, routeIds }) => ({
      id,
      name,
      lat,
      lon,
      routeIds,
      routes: resolveRoutes(routeIds, references),
    }));

/** A search may name a station, which stands for the referenced platforms inside it. */
export const parseSearchResult = ({ entry: { stopIds = [] }, references }) =>
  parsePlatforms({
    list: Object.values(references?.stops ?? {}).filter(
      ({ id, parentStationId }) => stopIds.includes(id) || stopIds.includes(parentStationId),
    ),
    references,
  });

export const parseAlerts = ({ entry, references = {} }) =>
  resolveAlerts(entry.alertIds, references);

export const parseDepartures = ({ entry, references }) => ({
  items: entry.stopTimes
    .filter((stopTime) => stopTime.departureTime ?? stopTime.predictedDepartureTime)
    .filter(({ pickupAllowed, canceled }) => pickupAllowed !== false || canceled)
    .map((stopTime) => ({
      tripId: stopTime.tripId,
      serviceDate: stopTime.serviceDate.replace(/^(\d{4})(\d\d)/, '$1-$2-'),
      route: toRoute(references.routes[references.trips[stopTime.tripId].routeId]),
      headsign: stopTime.stopHeadsign,
      isCancelled: stopTime.canceled ?? false,
      ...toTimes(stopTime),
    }))
    .sort((first, second) => getExpectedTime(first) - getExpectedTime(second)),
  alerts: resolveAlerts(
    [entry, ...entry.stopTimes].flatMap(({ alertIds }) => alertIds),
    references,
  ),
});

export function parseTrip({ entry, references }) {
  const { routeId, tripHeadsign } = references.trips[entry.tripId];
  const { vehicle } = entry;
  const stops = entry.stopTimes
    .map((stopTime) => {
      const { id, name, lat, lon } = references.stops[stopTime.stopId];
      return { id, name, lat, lon, ...toTimes(stopTime) };
    })
    .filter(({ scheduledAt }) => scheduledAt);
  return {
    route: toRoute(references.routes[routeId]),
    headsign: tripHeadsign,
    line: entry.polyline
      ? polyline.decode(entry.polyline.points).map(([lat, lon]) => ({ lat, lon }))
      : stops,
    stops,
    vehicle: vehicle ? { ...vehicle.location, updatedAt: toInstant(vehicle.lastUpdateTime) } : null,
    alerts: resolveAlerts(entry.alertIds, references),
  };
}
