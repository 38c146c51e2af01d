import axios from 'axios';
import WebSocket from 'ws';

const sendHttpRequest = axios.getAdapter('http');

/**
 * One device's link to the server. It starts connected.
 *
 * @param {{hasLiveUpdates: boolean}} options Without live updates a socket never opens, so it starts no sync cycle.
 */
export function createNetwork({hasLiveUpdates}) {
  const network = {
    isConnected: true,
    activeRequestCount: 0,
    /** @type {((request: object, sendRequest: Function) => Promise<object>)|null} */
    interceptor: null,
    /** Sends each request that passes the interceptor. */
    sendRequest: sendHttpRequest,

    async httpTransport(request) {
      if (!network.isConnected) {
        throw new Error(`${request.method} ${request.url}: the device is disconnected`);
      }
      network.activeRequestCount++;
      try {
        return await (network.interceptor?.(request, network.sendRequest) ?? network.sendRequest(request));
      } finally {
        network.activeRequestCount--;
      }
    },

    createWebSocket: url => (hasLiveUpdates ? new WebSocket(url) : {close() {}}),
  };
  return network;
}
