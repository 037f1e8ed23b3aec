import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';
import { createSerialRunner } from '../../utils/create-serial-runner';

export function createBrightness() {
  let previousLevel = null;
  // In order, so that a raise never reads the raised level as the one to restore.
  const runSerially = createSerialRunner();

  return {
    raiseBrightness: () =>
      runSerially(async () => {
        previousLevel ??= await Brightness.getBrightnessAsync();
        await Brightness.setBrightnessAsync(1);
      }),

    restoreBrightness: () =>
      runSerially(async () => {
        if (previousLevel === null) return;
        // On Android, setting a level would keep overriding the system's adaptive brightness.
        if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
        else await Brightness.setBrightnessAsync(previousLevel);
        previousLevel = null;
      }),
  };
}
