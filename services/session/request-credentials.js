import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { ApiError } from '../api/api-error';

async function requestBrowserCredentials({ apiUrl, signIn }, { provider, nonceHash, returnUrl }) {
  const startUrl = `${apiUrl}/auth/${provider}/start?nonceHash=${nonceHash}`;
  const resultUrl = await signIn.openAuthSession(startUrl, returnUrl);
  if (!resultUrl) return null;
  const result = new URLSearchParams(resultUrl.split('#')[1]);
  if (result.get('error') === 'cancelled') return null;
  if (!result.has('idToken')) throw new ApiError(result.get('error') ?? 'sign_in_failed');
  return { idToken: result.get('idToken'), displayName: result.get('displayName') ?? undefined };
}

/** Runs the provider's flow. Resolves to the body of `POST /auth/social`, or null if cancelled. */
export async function requestCredentials(services, { provider, returnUrl }) {
  const nonce = randomUUID();
  const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
  const { requestAppleCredentials } = services.signIn;
  const credentials =
    provider === 'apple' && requestAppleCredentials
      ? await requestAppleCredentials(nonceHash)
      : await requestBrowserCredentials(services, { provider, nonceHash, returnUrl });
  return credentials && { ...credentials, provider, nonce };
}
