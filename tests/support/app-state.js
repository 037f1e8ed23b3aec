import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { addResetHandler } from './device';

const listeners = new Set();

AppState.addEventListener = (type, listener) => {
  if (type === 'change') listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};
addResetHandler(() => {
  AppState.currentState = 'active';
});

/** `active`, `inactive` or `background`. */
export const setAppState = (appState) =>
  act(async () => {
    AppState.currentState = appState;
    for (const listener of [...listeners]) listener(appState);
  });
