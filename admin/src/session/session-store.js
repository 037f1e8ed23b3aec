import { hasAnyRole } from '@kapualj/domain/staff-roles';
import { useSyncExternalStore } from 'react';

// `account` is `undefined` until the server has been asked, and `null` for a guest.
let session = { account: undefined, isExpired: false };
const listeners = new Set();

function subscribeToSession(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function updateSession(changes) {
  session = { ...session, ...changes };
  for (const listener of listeners) listener();
}

export const setAccount = (account) => updateSession({ account, isExpired: false });

/** Marks the session as expired, which opens the sign-in dialog, and resolves after a sign-in. */
export function waitForSignIn() {
  updateSession({ isExpired: true });
  return new Promise((resolve) => {
    const unsubscribe = subscribeToSession(() => {
      if (session.isExpired) return;
      unsubscribe();
      resolve();
    });
  });
}

export const useSession = () => useSyncExternalStore(subscribeToSession, () => session);

export const useAccount = () => useSession().account;

/** Whether the signed-in account has one of `roles` or is an admin. */
export const useHasRole = (...roles) => hasAnyRole(useAccount().roles, roles);
