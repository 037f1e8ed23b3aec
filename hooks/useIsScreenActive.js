import { useIsFocused } from 'expo-router';
import { useIsAppActive } from './useIsAppActive';

/** Whether the calling screen is focused and the app is in the foreground. */
export function useIsScreenActive() {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive;
}
