/** Stops a test backend's `clock`, so that a test of a short interval holds on a slow machine. */
export function freezeClock(clock) {
  let timeMs = clock.now().getTime();
  clock.now = () => new Date(timeMs);
  clock.advanceBy = (durationMs) => void (timeMs += durationMs);
  clock.setTime = (instant) => void (timeMs = new Date(instant).getTime());
}
