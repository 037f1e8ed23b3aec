import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

/** One of `isOnline`, `isCellular` and `isAppActive`. */
export function useDeviceStatus(fieldName) {
  const { deviceStatus } = useServices();
  return useSyncExternalStore(deviceStatus.subscribe, () => deviceStatus.getState()[fieldName]);
}
