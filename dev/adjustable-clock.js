/** A clock that follows real time and can be moved. */
export function createAdjustableClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceBy(durationMs) {
      offsetMs += durationMs;
    },
    setTime(instant) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
  };
}
