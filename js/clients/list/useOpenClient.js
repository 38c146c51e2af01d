import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useAccount} from '../../context';

// 100 ms is the longest delay that users perceive as an immediate response.
const PRELOAD_TIMEOUT_MS = 100;

/** Resolves when `promise` settles, or after `timeoutMs`. */
function waitUntilSettled(promise, timeoutMs) {
  return new Promise(resolve => {
    const timeoutId = setTimeout(resolve, timeoutMs);
    Promise.allSettled([promise]).then(() => {
      clearTimeout(timeoutId);
      resolve();
    });
  });
}

/**
 * Reads a client's latest sets before it opens Client detail, which then renders once and slides in complete. After a
 * slow or failed read the screen opens without them, and shows the state of its own read.
 *
 * @returns {(clientId: string) => Promise<void>}
 */
export function useOpenClient() {
  const navigation = useNavigation();
  const {store} = useAccount();
  return useCallback(
    async clientId => {
      await waitUntilSettled(store.readRecentRecords(clientId), PRELOAD_TIMEOUT_MS);
      // Another tap may have opened a screen during the read.
      if (navigation.isFocused()) {
        navigation.navigate('ClientDetail', {clientId});
      }
    },
    [navigation, store],
  );
}
