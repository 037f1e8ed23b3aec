import { sendRequest } from '../api/request.js';
import { setAccount } from './session-store.js';

// Lets the door page open without a connection. It authorises nothing: the cookie does.
const ACCOUNT_STORAGE_KEY = 'kapualj.account';

function storeAccount(account) {
  localStorage.setItem(ACCOUNT_STORAGE_KEY, JSON.stringify(account));
  setAccount(account);
  return account;
}

export async function loadAccount() {
  try {
    return storeAccount(await sendRequest('/staff/session', { timeoutMs: 10_000 }));
  } catch (error) {
    if (error.status === 401) return storeAccount(null);
    const storedAccount = JSON.parse(localStorage.getItem(ACCOUNT_STORAGE_KEY));
    if (!storedAccount) throw error;
    return storeAccount(storedAccount);
  }
}

export const signIn = async (body) =>
  storeAccount(await sendRequest('/auth/staff/sign-in', { method: 'POST', body }));

export const completeSetup = async (body) =>
  storeAccount(await sendRequest('/auth/staff/setup', { method: 'POST', body }));

/** Ends the session and reloads the page, so that nothing it has loaded stays in memory. */
export async function signOut() {
  await sendRequest('/staff/session', { method: 'DELETE' }).catch((error) => {
    if (error.status !== 401) throw error;
  });
  localStorage.removeItem(ACCOUNT_STORAGE_KEY);
  window.location.assign(import.meta.env.BASE_URL);
}
