import { useSettings } from '../context/SettingsContext';
import { useDeviceStatus } from './useDeviceStatus';

/** Whether images wait for a tap: data saver is on and the connection is cellular. */
export function useIsDataSaverActive() {
  const { settings } = useSettings();
  const isCellular = useDeviceStatus('isCellular');
  return settings.dataSaver && isCellular;
}
