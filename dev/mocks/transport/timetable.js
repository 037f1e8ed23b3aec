import { ruler, toCoordinates, toPosition } from '@kapualj/domain/geo';

// Times are epoch seconds. Trips run around the clock, so the sample works at any hour.
const HEADWAY_SECONDS = 360;
const SPEED_METERS_PER_SECOND = 4.5;

// Consecutive trips cycle through these. A trip without `delaySeconds` sends no live data.
const TRIP_CONDITIONS = [
  { delaySeconds: 0 },
  { delaySeconds: 20 },
  { delaySeconds: 190 },
  { delaySeconds: 10 },
  {},
  { delaySeconds: 75 },
  { delaySeconds: 0 },
  { isCancelled: true },
];

function createPattern(route, stops, shape, directionId) {
  const getDistance = (stop) =>
    ruler.lineDistance(ruler.lineSlice(shape[0], toCoordinates(stop), shape));
  return {
    id: `${route.id}_${directionId}`,
    route,
    stops,
    shape,
    headsign: stops.at(-1).name,
    offsets: stops.map((stop) => Math.round(getDistance(stop) / SPEED_METERS_PER_SECOND)),
  };
}

/** Both directions of each line. A trip is a pattern and the number of its run since the epoch. */
export const createPatterns = (lines) =>
  lines
    .flatMap((line) => {
      const route = { ...line.route, id: `BKK_${line.route.shortName.padStart(3, '0')}0` };
      return [
        createPattern(route, line.stops, line.shape, 0),
        createPattern(route, line.stops.toReversed(), line.shape.toReversed(), 1),
      ];
    })
    .map((pattern, index) => ({ ...pattern, index }));

const createTrip = (pattern, runNumber) => ({
  id: `${pattern.id}_${runNumber}`,
  pattern,
  startTime: runNumber * HEADWAY_SECONDS + ((pattern.index * 97) % HEADWAY_SECONDS),
  ...TRIP_CONDITIONS[(runNumber + pattern.index * 3) % TRIP_CONDITIONS.length],
});

export function findTrip(patterns, tripId) {
  const [, patternId, runNumber] = tripId.match(/^(.+)_(\d{1,8})$/) ?? [];
  const pattern = patterns.find(({ id }) => id === patternId);
  return pattern && createTrip(pattern, Number(runNumber));
}

export const getScheduledTime = (trip, stopIndex) =>
  trip.startTime + trip.pattern.offsets[stopIndex];

/** `[{trip, stopIndex, time}]` for the departures from `stopIds` between two times, earliest first. */
export function listDepartures(patterns, stopIds, fromTime, toTime) {
  function listRuns(pattern, stopIndex) {
    // The two runs before the window may be delayed into it.
    const firstRunNumber =
      Math.floor((fromTime - pattern.offsets[stopIndex]) / HEADWAY_SECONDS) - 2;
    return Array.from({ length: (toTime - fromTime) / HEADWAY_SECONDS + 4 }, (_, index) => {
      const trip = createTrip(pattern, firstRunNumber + index);
      return {
        trip,
        stopIndex,
        time: getScheduledTime(trip, stopIndex) + (trip.delaySeconds ?? 0),
      };
    });
  }
  return patterns
    .flatMap((pattern) =>
      pattern.stops
        .slice(0, -1)
        .flatMap(({ id }, stopIndex) => (stopIds.includes(id) ? listRuns(pattern, stopIndex) : [])),
    )
    .filter(({ time }) => time >= fromTime && time <= toTime)
    .sort((first, second) => first.time - second.time);
}

/** Where the trip's vehicle is at `time`. Before and after its run it stands at a terminus. */
export function getVehiclePosition({ pattern, startTime, delaySeconds }, time) {
  if (delaySeconds === undefined) return undefined;
  const distance = (time - startTime - delaySeconds) * SPEED_METERS_PER_SECOND;
  return toPosition(ruler.along(pattern.shape, distance));
}
