import { createContext, use, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useDeferredSend } from '../hooks/useDeferredSend';
import { useServices } from './ServicesContext';

const SessionContext = createContext(null);

export function SessionProvider({ children }) {
  const { session, account } = useServices();
  const state = useSyncExternalStore(session.subscribe, session.getState);
  const { user, accessToken } = state;
  useDeferredSend(session.sendPendingSignOuts, state.endedTokens.length > 0);

  const value = {
    user,
    accessToken,
    isSignedIn: Boolean(accessToken),
    isExpired: Boolean(user) && !accessToken,
    signOut: session.signOut,
    updateProfile: account.updateProfile,
    deleteAccount: account.deleteAccount,
  };
  return <SessionContext value={value}>{children}</SessionContext>;
}

/** `user` outlives an expired session, so that their saved tickets and reports stay visible. */
export const useSession = () => use(SessionContext);

/** Calls `deleteUserData(userId)` at sign-out and account deletion, but not when a session expires. */
export function useSignOutCleanup(deleteUserData) {
  const { session } = useServices();
  const handleSignOut = useEffectEvent(deleteUserData);
  useEffect(() => session.addSignOutHandler((userId) => handleSignOut(userId)), [session]);
}
