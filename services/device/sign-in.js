import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { addEventListener } from 'expo-linking';
import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

/** Resolves to the address at which the system browser returned, or null if the user closed it. */
async function openAuthSession(startUrl, returnUrl) {
  let linkedUrl = null;
  // Before iOS 17.4 the session cannot catch an HTTPS address, which arrives as a universal link.
  const subscription = addEventListener('url', ({ url }) => {
    if (Platform.OS !== 'ios' || !url.startsWith(returnUrl)) return;
    linkedUrl = url;
    dismissAuthSession();
  });
  try {
    const result = await openAuthSessionAsync(startUrl, returnUrl, { preferUniversalLinks: true });
    return result.type === 'success' ? result.url : linkedUrl;
  } finally {
    subscription.remove();
  }
}

async function requestAppleCredentials(nonceHash) {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce: nonceHash,
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    const displayName = [fullName?.familyName, fullName?.givenName].join(' ').trim().slice(0, 100);
    return { idToken: identityToken, authorizationCode, displayName: displayName || undefined };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

export const createSignIn = () => ({
  openAuthSession,
  ...(Platform.OS === 'ios' && { requestAppleCredentials }),
});
