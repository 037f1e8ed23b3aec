import { addResetHandler } from '../device';

/** The device's side. `promptAnswer` becomes the `status` when the app asks for the permission. */
export const mockLocation = {};

function resetLocation() {
  Object.assign(mockLocation, {
    status: 'undetermined',
    canAskAgain: true,
    promptAnswer: 'denied',
    areServicesEnabled: true,
    coords: { latitude: 47.53, longitude: 19.06 },
    watchers: new Set(),
  });
}
resetLocation();
addResetHandler(resetLocation);

const getPermission = ({ status, canAskAgain }) => ({
  status,
  canAskAgain,
  granted: status === 'granted',
});

export const Accuracy = { Balanced: 3, High: 4 };
export const getForegroundPermissionsAsync = async () => getPermission(mockLocation);
export const requestForegroundPermissionsAsync = jest.fn(async () =>
  getPermission(Object.assign(mockLocation, { status: mockLocation.promptAnswer })),
);
export const hasServicesEnabledAsync = async () => mockLocation.areServicesEnabled;
export const getCurrentPositionAsync = async () => ({ coords: mockLocation.coords });
export const getLastKnownPositionAsync = async () => null;

export async function watchPositionAsync(options, onFix) {
  mockLocation.watchers.add(onFix);
  onFix({ coords: mockLocation.coords });
  return { remove: () => mockLocation.watchers.delete(onFix) };
}
