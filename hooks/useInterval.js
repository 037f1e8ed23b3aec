import { useEffect, useEffectEvent } from 'react';

/** Calls `callback` every `intervalMs`. A falsy `intervalMs` holds no timer. */
export function useInterval(callback, intervalMs) {
  const handleTick = useEffectEvent(callback);
  useEffect(() => {
    if (!intervalMs) return undefined;
    const timer = setInterval(() => handleTick(), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
}
