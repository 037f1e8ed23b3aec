import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { getSystemUrls } from '../utils/link-policy';

/** Offers `urls` to the operating system in order. Resolves to whether any app took one. */
export async function openSystemLink(...urls) {
  for (const url of urls.flatMap(getSystemUrls)) {
    const isHandled = await openURL(url).then(
      () => true,
      // iOS also rejects when the user cancels its call prompt.
      () => Platform.OS === 'ios' && url.startsWith('tel:'),
    );
    if (isHandled) return true;
  }
  return false;
}
