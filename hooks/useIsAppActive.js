import { useDeviceStatus } from './useDeviceStatus';

export const useIsAppActive = () => useDeviceStatus('isAppActive');
