import * as Location from 'expo-location';

// Indoors a fix may never arrive, and the platform calls have no timeout of their own.
const FIX_TIMEOUT_MS = 12_000;
const MAX_LAST_FIX_AGE_MS = 120_000;
const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.Balanced,
  distanceInterval: 10,
  timeInterval: 5000,
  // Android would otherwise open a system dialog whenever a screen starts to watch.
  mayShowUserSettingsDialog: false,
};

const toPosition = (fix) => fix && { lat: fix.coords.latitude, lon: fix.coords.longitude };

async function getStatus({ status, canAskAgain }) {
  if (status === 'granted')
    return (await Location.hasServicesEnabledAsync()) ? status : 'unavailable';
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

/** `undetermined`, `granted`, `denied`, `blocked` (permanently denied) or `unavailable`. */
export async function readLocationStatus({ shouldPrompt = false } = {}) {
  try {
    const permission = await Location.getForegroundPermissionsAsync();
    const isPrompted = shouldPrompt && !permission.granted && permission.canAskAgain;
    return await getStatus(
      isPrompted ? await Location.requestForegroundPermissionsAsync() : permission,
    );
  } catch {
    return 'unavailable';
  }
}

/** Resolves to null when the device cannot tell its position. */
export async function readCurrentPosition() {
  let timer;
  const fix = await Promise.race([
    // `maximumAge` is read by browsers only, which would otherwise repeat their first fix.
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, maximumAge: 0 }).catch(
      () => null,
    ),
    new Promise((resolve) => (timer = setTimeout(resolve, FIX_TIMEOUT_MS))),
  ]);
  clearTimeout(timer);
  return toPosition(
    fix ??
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_FIX_AGE_MS }).catch(() => null)),
  );
}

/** Returns a function that ends the watch, also when it has not started yet. */
export function watchPosition(onPosition) {
  const subscription = Location.watchPositionAsync(WATCH_OPTIONS, (fix) =>
    onPosition(toPosition(fix)),
  ).catch(() => null);
  return () => void subscription.then((started) => started?.remove());
}
