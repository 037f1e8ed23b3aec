import * as Sentry from '@sentry/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { File } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import * as SQLite from 'expo-sqlite';
import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform, Share } from 'react-native';
import { createAppServices } from '../../services/app-services';
import { createCrashReporter } from '../../services/device/crash-reporter';
import { createSharing } from '../../services/device/sharing';
import { createSignIn } from '../../services/device/sign-in';
import { createTokenStore } from '../../services/device/token-store';
import { openSystemLink } from '../../services/open-system-link';
import { requestCredentials } from '../../services/session/request-credentials';
import { createCalendarFile } from '../../utils/calendar-file';

const RETURN_URL = 'https://api.example/app/sign-in-return';

const startSignIn = (provider) =>
  requestCredentials(
    { apiUrl: 'https://api.example', signIn: createSignIn() },
    { provider, returnUrl: RETURN_URL },
  );

describe('sign-in', () => {
  it.each(['google', 'apple'])('treats a closed %s sheet as no sign-in', async (provider) => {
    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
    expect(await startSignIn(provider)).toBeNull();
    expect(signInAsync).toHaveBeenCalledTimes(
      provider === 'apple' && Platform.OS === 'ios' ? 1 : 0,
    );
  });

  it("reports the provider's failure by its code", async () => {
    const url = `${RETURN_URL}#error=sign_in_unavailable`;
    openAuthSessionAsync.mockResolvedValueOnce({ type: 'success', url });
    await expect(startSignIn('google')).rejects.toMatchObject({ code: 'sign_in_unavailable' });
  });

  it('reads a result that arrives as an app link, and keeps the raw nonce from the browser', async () => {
    const url = `${RETURN_URL}#idToken=a.b.c`;
    openAuthSessionAsync.mockImplementationOnce(async () => {
      Linking.addEventListener.mock.lastCall[1]({ url });
      return Platform.OS === 'ios' ? { type: 'dismiss' } : { type: 'success', url };
    });
    const { idToken, nonce } = await startSignIn('google');
    expect(idToken).toBe('a.b.c');
    expect(openAuthSessionAsync.mock.lastCall[0]).not.toContain(nonce);
    expect(dismissAuthSession).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });
});

describe('sharing', () => {
  it('puts a link where the platform reads it', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({});
    await createSharing().shareLink({ title: 'Hír', url: 'https://api.example/hirek/1' });
    const [{ url, message }] = Share.share.mock.lastCall;
    expect(Platform.OS === 'ios' ? url : message).toContain('https://api.example/hirek/1');
  });

  it('shares a calendar file, and deletes the file shared before it', async () => {
    const instant = '2027-03-13T18:00:00Z';
    const event = { id: '1', title: 'Vásár', startsAt: instant, endsAt: instant, place: {} };
    await createSharing().shareFile({ fileName: 'adatok.json', content: '{}' });
    await createSharing().shareFile(createCalendarFile(event));
    const [[firstUri], [secondUri, options]] = shareAsync.mock.calls;
    expect(new File(firstUri).exists).toBe(false);
    expect(await new File(secondUri).text()).toContain('SUMMARY:Vásár');
    expect(options).toEqual({ mimeType: 'text/calendar' });
  });
});

it("takes a rejected call as the user's cancellation on iOS only", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  expect(await openSystemLink('tel:+3615550101')).toBe(Platform.OS === 'ios');
});

it('shares no native database connection with an earlier mount of the app', async () => {
  const openDatabase = jest.spyOn(SQLite, 'openDatabaseAsync');
  await createAppServices({}).database.getFirstAsync('SELECT 1');
  expect(openDatabase).toHaveBeenCalledWith('kapualj.db', { useNewConnection: true });
});

it('keeps tokens in the keychain of this device only', async () => {
  await createTokenStore().writeTokens('secret');
  expect(await createTokenStore().readTokens()).toBe('secret');
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('starts Sentry only with a DSN, and scrubs what it sends', () => {
  createCrashReporter(undefined);
  expect(Sentry.init).not.toHaveBeenCalled();
  createCrashReporter('https://key@sentry.example/1');
  const [{ beforeSend, ...options }] = Sentry.init.mock.lastCall;
  expect(options).toMatchObject({ sendDefaultPii: false, maxBreadcrumbs: 0 });
  expect(beforeSend({ message: 'at 47.4979 for anna@example.com' })).toEqual({
    message: 'at [redacted] for [redacted]',
  });
});
