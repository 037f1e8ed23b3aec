import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

export function createBrightness() {
  let previousLevel = null;
  let lastOperation = Promise.resolve();

  // In order, so that a raise never reads the raised level as the one to restore.
  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    raiseBrightness: () =>
      enqueueOperation(async () => {
        previousLevel ??= await Brightness.getBrightnessAsync();
        await Brightness.setBrightnessAsync(1);
      }),

    restoreBrightness: () =>
      enqueueOperation(async () => {
        if (previousLevel === null) return;
        // On Android, setting a level would keep overriding the system's adaptive brightness.
        if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
        else await Brightness.setBrightnessAsync(previousLevel);
        previousLevel = null;
      }),
  };
}
