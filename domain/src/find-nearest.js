/** `{item, distance}` of the nearest of `items`; `item` is null when none is within `maxDistance`. */
export function findNearest(items, getDistance, maxDistance) {
  let nearest = { item: null, distance: maxDistance };
  for (const item of items) {
    const distance = getDistance(item);
    if (distance < nearest.distance) nearest = { item, distance };
  }
  return nearest;
}
