import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useIsScreenActive } from './useIsScreenActive';

/** Keeps the display at full brightness while `isEnabled` and the screen is in view. */
export function useRaisedBrightness(isEnabled) {
  const { brightness, crashReporter } = useServices();
  const shouldRaise = useIsScreenActive() && isEnabled;

  useEffect(() => {
    if (!shouldRaise) return undefined;
    function setRaised(isRaised) {
      const change = isRaised ? brightness.raiseBrightness() : brightness.restoreBrightness();
      change.catch(crashReporter.captureException);
    }
    setRaised(true);
    // iOS ignores a change made in the background, so the level is restored at `inactive`.
    const subscription = AppState.addEventListener('change', (state) =>
      setRaised(state === 'active'),
    );
    return () => {
      subscription.remove();
      setRaised(false);
    };
  }, [shouldRaise, brightness, crashReporter]);
}
