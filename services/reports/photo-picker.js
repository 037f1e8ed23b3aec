import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

// Android 9 and earlier also ask for storage access when the picker opens.
const PERMISSION_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

const getAssetUris = (result) => (result?.assets ?? []).map(({ uri }) => uri);

const PICKERS = {
  async camera() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? getAssetUris(await launchCameraAsync({ mediaTypes: ['images'] })) : null;
  },
  // The system's photo picker hands over the chosen photos without a library permission.
  async gallery(selectionLimit) {
    const allowsMultipleSelection = selectionLimit > 1;
    const options = { mediaTypes: ['images'], allowsMultipleSelection, selectionLimit };
    return getAssetUris(await launchImageLibraryAsync(options));
  },
};

/** The URIs of the photos from `source` (`camera` or `gallery`), or `null` if access is denied. */
export const pickPhotos = (source, selectionLimit) =>
  PICKERS[source](selectionLimit).catch((error) => {
    if (error.code === PERMISSION_ERROR_CODE) return null;
    throw error;
  });

/** The URIs of the photos that were picked after Android had ended the app's activity. */
export const recoverPickedPhotos = async () => getAssetUris(await getPendingResultAsync());

export const isCameraDenied = async () => (await getCameraPermissionsAsync()).status === 'denied';
