import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';

const POLL_INTERVAL_MS = 1500;
const PERMISSION_KEY = 'mockPushPermission';
const TOKEN_KEY = 'mockPushToken';

const createScriptedMessages = (emitMessage) => ({
  emitReportStatus: (reportId) =>
    emitMessage({
      title: 'A bejelentett hibát megoldottuk',
      body: 'Köszönjük, hogy jelezte!',
      data: { url: reportId ? `/reports/${reportId}` : '/reports' },
    }),
  emitEventCancellation: (eventId) =>
    emitMessage({
      title: 'Elmarad egy rendezvény',
      body: 'A jegyek árát visszatérítjük.',
      data: { url: eventId ? `/events/${eventId}` : '/tickets' },
    }),
});

/**
 * A PushGateway that delivers what the relay mock has received for its token. In the console,
 * `kapualjPush.emitReportStatus()` and `kapualjPush.emitEventCancellation()` emit scripted messages,
 * and `localStorage.mockPushPermission = 'blocked'` emulates a refusal.
 */
export function createMockPushGateway({ mockServerUrl }) {
  const listeners = new Set();
  let deliveredCount;
  let pollTimer;

  function emitMessage(message) {
    for (const listener of listeners) listener({ ...message, isOpened: false, isPresented: false });
  }

  async function deliverNewMessages(token) {
    if (AppState.currentState === 'background' || globalThis.navigator?.onLine === false) return;
    const { items } = await fetch(`${mockServerUrl}/control/push-messages?token=${token}`)
      .then((response) => response.json())
      .catch(() => ({}));
    if (!items) return;
    // The first response holds the messages from before this start.
    items.slice(deliveredCount ?? items.length).forEach(emitMessage);
    deliveredCount = items.length;
  }

  globalThis.kapualjPush = createScriptedMessages(emitMessage);
  const getPermission = async () => (await AsyncStorage.getItem(PERMISSION_KEY)) ?? 'undetermined';

  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) !== 'blocked')
        await AsyncStorage.setItem(PERMISSION_KEY, 'granted');
      return getPermission();
    },
    async register() {
      const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID();
      await AsyncStorage.setItem(TOKEN_KEY, token);
      await deliverNewMessages(token);
      clearInterval(pollTimer);
      pollTimer = setInterval(() => deliverNewMessages(token), POLL_INTERVAL_MS);
      return { token, platform: 'android' };
    },
    async setEnabled(isEnabled) {
      if (!isEnabled) clearInterval(pollTimer);
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
