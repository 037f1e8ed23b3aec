/** Shares the result of `load(mapTiles)` between callers. A failure is retried by the next call. */
export function loadOnce(load) {
  const promises = new WeakMap();
  return (mapTiles) => {
    if (!promises.has(mapTiles)) {
      promises.set(mapTiles, load(mapTiles));
      promises.get(mapTiles).catch(() => promises.delete(mapTiles));
    }
    return promises.get(mapTiles);
  };
}
