import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

/** The preset's AppState never calls its listeners. */
export function installFakeAppState() {
  AppState.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

export function setAppState(appState) {
  return act(async () => listeners.forEach((listener) => listener(appState)));
}
