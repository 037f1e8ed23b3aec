import { createStore } from '@kapualj/domain/create-store';
import { hasAnyRole } from '@kapualj/domain/staff-roles';
import { useSyncExternalStore } from 'react';

// `account` is `undefined` until the server has been asked, and `null` for a guest.
const store = createStore({ account: undefined, isExpired: false });

export const setAccount = (account) => store.setState({ account, isExpired: false });

/** Marks the session as expired, which opens the sign-in dialog, and resolves after a sign-in. */
export function waitForSignIn() {
  store.setState({ isExpired: true });
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(() => {
      if (store.getState().isExpired) return;
      unsubscribe();
      resolve();
    });
  });
}

export const useSession = () => useSyncExternalStore(store.subscribe, store.getState);

export const useAccount = () => useSession().account;

/** Whether the signed-in account has one of `roles` or is an admin. */
export const useHasRole = (...roles) => hasAnyRole(useAccount().roles, roles);
