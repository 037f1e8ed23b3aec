import { createContext, use, useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeferredSend } from '../hooks/useDeferredSend';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { CONFIG } from '../services/api-resources';
import { openMessage, refreshAfterMessage } from '../services/inbox';
import { createPushRegistration, isPushEnabled } from '../services/push-registration';
import { showToast } from '../utils/toast';
import { useDialog } from './DialogContext';
import { useServices } from './ServicesContext';
import { useSession, useSignOutCleanup } from './SessionContext';

const PushContext = createContext(null);

function handleMessage(services, { title, data, isOpened, isPresented }) {
  const openScreen = () => openMessage(services, { id: data.notificationId, url: data.url });
  if (isOpened) return openScreen();
  if (!isPresented) showToast(title, { type: 'info', onPress: openScreen });
  return refreshAfterMessage(services);
}

export function PushProvider({ children }) {
  const { t } = useTranslation();
  const services = useServices();
  const { pushGateway, crashReporter, resources } = services;
  const { showDialog } = useDialog();
  const { isSignedIn } = useSession();
  const isAppActive = useIsAppActive();
  const [registration] = useState(() => createPushRegistration(services));
  const state = useSyncExternalStore(registration.subscribe, registration.getState);

  useEffect(() => {
    if (isAppActive) registration.readState().catch(crashReporter.captureException);
  }, [isAppActive, registration, crashReporter]);
  useEffect(() => (isSignedIn ? registration.resetSession : undefined), [isSignedIn, registration]);
  const { revision, syncedRevision } = state;
  const syncToken = useCallback(() => registration.syncToken(revision), [registration, revision]);
  useDeferredSend(syncToken, isSignedIn && revision > syncedRevision);
  useSignOutCleanup(() => void pushGateway.setEnabled(false));
  useEffect(
    () => pushGateway.onMessage((message) => handleMessage(services, message)),
    [pushGateway, services],
  );

  async function offerPushPermission() {
    const config = await resources.readEntry(CONFIG);
    const { permission, choice } = registration.getState();
    const canAsk = !choice && ['undetermined', 'denied'].includes(permission);
    if (!canAsk || !config?.data?.isPushAvailable) return;
    const isAccepted = await showDialog({
      icon: 'notifications',
      ...t('notifications.offer', { returnObjects: true }),
    });
    await registration.setEnabled(isAccepted).catch(crashReporter.captureException);
  }

  const value = {
    isEnabled: isPushEnabled(state),
    isDenied:
      state.permission === 'blocked' ||
      (state.permission === 'denied' && state.choice === 'enabled'),
    hasCredentials: state.hasCredentials,
    setEnabled: registration.setEnabled,
    offerPushPermission,
  };
  return <PushContext value={value}>{children}</PushContext>;
}

/** Call `offerPushPermission()` after a report or a purchase. It asks once per installation. */
export const usePush = () => use(PushContext);
