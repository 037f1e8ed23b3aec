import { openURL } from 'expo-linking';
import { getSystemUrls } from '../utils/link-policy';

/** Hands `url` to the operating system. Resolves to whether any app took it. */
export async function openSystemLink(url) {
  for (const systemUrl of getSystemUrls(url)) {
    const isOpened = await openURL(systemUrl).then(
      () => true,
      () => false,
    );
    if (isOpened) return true;
  }
  return false;
}
