export const systemClock = { now: () => new Date() };

/** The instant `offsetMs` after the clock's time, or before it for a negative offset. */
export const getInstantFromNow = (clock, offsetMs) => new Date(clock.now().getTime() + offsetMs);
