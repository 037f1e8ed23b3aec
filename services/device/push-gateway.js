import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../../locales/i18n';

// The server addresses every Android message to this channel.
const ANDROID_CHANNEL_ID = 'default';

function toPermission({ granted, status, canAskAgain, ios }) {
  if (granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return 'granted';
  if (!canAskAgain) return 'blocked';
  return status === 'denied' ? 'denied' : 'undetermined';
}

function toMessage({ request }, isOpened) {
  const { title, body, data } = request.content;
  return { title, body, data: data ?? {}, isOpened, isPresented: true };
}

/** Android 13 and later show the permission prompt only once the app has a channel. */
async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** The PushGateway on the device's own APNs or FCM token. */
export function createPushGateway() {
  return {
    /** Resolves to `granted`, `undetermined`, `denied` or, if the system will not ask again, `blocked`. */
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createAndroidChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    /** Resolves to `{token, platform}`, or to `null` in a build without push credentials. */
    async register() {
      await createAndroidChannel();
      const deviceToken = await Notifications.getDevicePushTokenAsync().catch(() => null);
      return deviceToken && { token: deviceToken.data, platform: deviceToken.type };
    },

    /** Disabling removes the delivered messages and withdraws the token from the system. */
    async setEnabled(isEnabled) {
      Notifications.setNotificationHandler({
        handleNotification: async () => ({
          shouldShowBanner: isEnabled,
          shouldShowList: isEnabled,
          shouldPlaySound: isEnabled,
          shouldSetBadge: false,
        }),
      });
      if (isEnabled) return;
      // Android cannot withdraw a token offline or without credentials; the server drops it too.
      await Promise.allSettled([
        Notifications.dismissAllNotificationsAsync(),
        Notifications.unregisterForNotificationsAsync(),
      ]);
    },

    /**
     * Calls `handleMessage({title, body, data, isOpened, isPresented})` when a message arrives in the
     * foreground or is tapped, and for the tap that started the app. Returns the unsubscriber.
     */
    onMessage(handleMessage) {
      let openedIdentifier;
      function handleResponse({ notification }) {
        Notifications.clearLastNotificationResponse();
        // The tap that started the app can arrive both as the last response and as an event.
        if (notification.request.identifier === openedIdentifier) return;
        openedIdentifier = notification.request.identifier;
        handleMessage(toMessage(notification, true));
      }
      const subscriptions = [
        Notifications.addNotificationReceivedListener((notification) =>
          handleMessage(toMessage(notification, false)),
        ),
        Notifications.addNotificationResponseReceivedListener(handleResponse),
      ];
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
