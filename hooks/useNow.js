import { MINUTE_MS } from '@kapualj/domain/budapest-time';
import { useLayoutEffect, useState } from 'react';
import { useIsScreenActive } from './useIsScreenActive';

/** The current time, renewed on each multiple of `intervalMs` while the screen is in view. */
export function useNow(intervalMs = MINUTE_MS) {
  const isScreenActive = useIsScreenActive();
  const [now, setNow] = useState(() => new Date());

  useLayoutEffect(() => {
    if (!isScreenActive) return undefined;
    const getIntervalIndex = (date) => Math.floor(date.getTime() / intervalMs);
    let timer;
    function updateNow() {
      const date = new Date();
      setNow((previous) =>
        getIntervalIndex(previous) === getIntervalIndex(date) ? previous : date,
      );
      timer = setTimeout(updateNow, intervalMs - (date.getTime() % intervalMs));
    }
    updateNow();
    return () => clearTimeout(timer);
  }, [isScreenActive, intervalMs]);

  return now;
}
