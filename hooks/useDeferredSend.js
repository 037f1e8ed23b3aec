import { useEffect } from 'react';
import { useInterval } from './useInterval';
import { useIsAppActive } from './useIsAppActive';
import { useIsOnline } from './useIsOnline';

const RETRY_INTERVAL_MS = 30_000;

/** While `isPending`, calls `sendPending` whenever the app is online and in the foreground. */
export function useDeferredSend(sendPending, isPending) {
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const shouldSend = isPending && isOnline && isAppActive;

  useEffect(() => {
    if (shouldSend) sendPending();
  }, [shouldSend, sendPending]);
  useInterval(sendPending, shouldSend && RETRY_INTERVAL_MS);
}
