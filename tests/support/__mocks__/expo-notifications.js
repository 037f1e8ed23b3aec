import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { addResetHandler } from '../device';

const emitter = new EventEmitter();

/** The system's side. `promptResult` is the permission that the user's answer to the prompt gives. */
export const pushSystem = {};
addResetHandler(() =>
  Object.assign(pushSystem, {
    permission: { status: 'undetermined', granted: false, canAskAgain: true },
    promptResult: { status: 'granted', granted: true, canAskAgain: true },
    token: 'device-token',
    lastResponse: null,
  }),
);

function addListener(eventName, listener) {
  emitter.on(eventName, listener);
  return { remove: () => emitter.off(eventName, listener) };
}

const toNotification = ({ title, body, data }) => ({
  request: { identifier: JSON.stringify(data), content: { title, body, data } },
});

export const receiveNotification = (message) => emitter.emit('receive', toNotification(message));

export function tapNotification(message) {
  pushSystem.lastResponse = { notification: toNotification(message) };
  emitter.emit('response', pushSystem.lastResponse);
}

export const AndroidImportance = { HIGH: 6 };
export const IosAuthorizationStatus = { PROVISIONAL: 3 };

export const getPermissionsAsync = async () => pushSystem.permission;
export const requestPermissionsAsync = jest.fn(async () => {
  if (pushSystem.permission.canAskAgain) pushSystem.permission = pushSystem.promptResult;
  return pushSystem.permission;
});
export async function getDevicePushTokenAsync() {
  if (!pushSystem.token) throw new Error('The build has no push credentials');
  return { type: Platform.OS, data: pushSystem.token };
}
export const addNotificationReceivedListener = (listener) => addListener('receive', listener);
export const addNotificationResponseReceivedListener = (listener) =>
  addListener('response', listener);
export const getLastNotificationResponse = () => pushSystem.lastResponse;
export const clearLastNotificationResponse = () => void (pushSystem.lastResponse = null);
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => null);
export const dismissAllNotificationsAsync = jest.fn(async () => {});
export const unregisterForNotificationsAsync = jest.fn(async () => {});
