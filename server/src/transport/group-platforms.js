import { getDistanceMeters } from '@kapualj/domain/geo';
import { MAX_PLATFORMS_PER_STOP } from '@kapualj/domain/transport';

// Platforms of one name that are further apart are different stops, as in two suburbs.
export const MAX_STOP_SIZE_METERS = 500;

// A surface stop is named after its metro (M) or suburban railway (H) station, plus that letter.
const getBaseName = (name) => name.replace(/ (M|H|M\+H)$/, '');

const { compare: compareRouteNames } = new Intl.Collator('hu', { numeric: true });

function toStop(platforms) {
  const getMean = (key) =>
    Number(
      (platforms.reduce((sum, platform) => sum + platform[key], 0) / platforms.length).toFixed(5),
    );
  const routesByName = new Map(
    platforms.flatMap(({ routes }) => routes.map((route) => [route.name, route])),
  );
  return {
    id: platforms.map(({ id }) => id).join(','),
    name: platforms
      .map(({ name }) => name)
      .sort()
      .at(-1),
    lat: getMean('lat'),
    lon: getMean('lon'),
    routes: [...routesByName.values()].sort((first, second) =>
      compareRouteNames(first.name, second.name),
    ),
  };
}

/** Groups platforms into stops. The result does not depend on the order of `platforms`. */
export function groupPlatforms(platforms) {
  const groupsByName = new Map();
  for (const platform of platforms.toSorted((first, second) => (first.id < second.id ? -1 : 1))) {
    const baseName = getBaseName(platform.name);
    const groups = groupsByName.get(baseName) ?? [];
    const group = groups.find(
      (members) =>
        members.length < MAX_PLATFORMS_PER_STOP &&
        getDistanceMeters(members[0], platform) <= MAX_STOP_SIZE_METERS,
    );
    if (group) group.push(platform);
    else groupsByName.set(baseName, [...groups, [platform]]);
  }
  return [...groupsByName.values()].flat().map(toStop);
}
