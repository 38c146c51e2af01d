import {AppState} from 'react-native';

export const appState = {
  /** @param {(state: 'active'|'inactive'|'background') => void} listener */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
