import { resolveSystemLink } from '../utils/system-link-routes';

/** expo-router passes every link that opens the app through here, and stays put on null. */
export function redirectSystemPath({ path, initial }) {
  return resolveSystemLink(path) ?? (initial ? '/' : null);
}
