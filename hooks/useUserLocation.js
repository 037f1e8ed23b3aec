import { openSettings } from 'expo-linking';
import { useCallback, useEffect, useState } from 'react';
import {
  readCurrentPosition,
  readLocationStatus,
  watchPosition,
} from '../services/map/user-location';
import { useIsScreenActive } from './useIsScreenActive';

/**
 * Follows the user while the screen is focused and the app is in the foreground. `status` is
 * `loading` or a result of `readLocationStatus`. Only `requestPosition` prompts for the permission.
 */
export function useUserLocation({ isEnabled = true } = {}) {
  const isActive = useIsScreenActive() && isEnabled;
  const [status, setStatus] = useState('loading');
  const [position, setPosition] = useState(null);
  const isGranted = status === 'granted';

  useEffect(() => {
    // The user may have changed the permission in the system settings meanwhile.
    if (isActive) readLocationStatus().then(setStatus);
  }, [isActive]);

  useEffect(() => {
    if (isActive && isGranted) return watchPosition(setPosition);
  }, [isActive, isGranted]);

  const requestPosition = useCallback(async () => {
    const newStatus = await readLocationStatus({ shouldPrompt: true });
    setStatus(newStatus);
    const newPosition = newStatus === 'granted' ? await readCurrentPosition() : null;
    if (newPosition) setPosition(newPosition);
    return newPosition;
  }, []);

  return { status, position: isGranted ? position : null, requestPosition, openSettings };
}
