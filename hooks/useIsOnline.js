import { useDeviceStatus } from './useDeviceStatus';

export const useIsOnline = () => useDeviceStatus('isOnline');
