import NetInfo from '@react-native-community/netinfo';

/** @param {string} apiUrl NetInfo probes this server instead of its default, which is Google's. */
export function createConnectivity(apiUrl) {
  NetInfo.configure({reachabilityUrl: `${apiUrl}/healthz`});

  return {
    /**
     * The device counts as online until NetInfo knows otherwise.
     *
     * @param {(isOnline: boolean) => void} listener Called on each change, and at once when the device is offline.
     */
    subscribe(listener) {
      let wasOnline = true;
      return NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
        const isOnline = isConnected !== false && isInternetReachable !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
