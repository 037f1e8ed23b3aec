import { addResetHandler } from '../device';

/** The system's side: the permissions, and what the pickers return. */
export const pickerSystem = {};
addResetHandler(() =>
  Object.assign(pickerSystem, {
    cameraPermission: { status: 'granted', granted: true, canAskAgain: true },
    libraryPermission: { status: 'undetermined', granted: false, canAskAgain: true },
    result: { canceled: false, assets: [{ uri: 'file:///camera/photo.heic' }] },
    pendingResult: null,
  }),
);

export const getCameraPermissionsAsync = async () => pickerSystem.cameraPermission;
export const requestCameraPermissionsAsync = getCameraPermissionsAsync;
export const requestMediaLibraryPermissionsAsync = jest.fn(
  async () => pickerSystem.libraryPermission,
);
export const launchCameraAsync = jest.fn(async () => pickerSystem.result);
export const launchImageLibraryAsync = jest.fn(async () => pickerSystem.result);

export async function getPendingResultAsync() {
  const { pendingResult } = pickerSystem;
  pickerSystem.pendingResult = null;
  return pendingResult;
}
