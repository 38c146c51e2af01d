import {ApiError} from '../api/ApiError';
import {getBackoffDelayMs} from './backoff';

const UNAUTHENTICATED_CLOSE_CODE = 4401;

function createCloseError(closeCode) {
  const message = `GET /sync/events: closed with code ${closeCode}`;
  return closeCode === UNAUTHENTICATED_CLOSE_CODE
    ? new ApiError({status: 401, code: 'unauthenticated', message})
    : new ApiError({code: 'network_error', message});
}

/**
 * Keeps a WebSocket open between `connect` and `disconnect`. The server sends `records_changed` once on subscription,
 * which covers whatever changed while the socket was closed.
 */
export function createLiveUpdates({api, platform, config, onRecordsChanged}) {
  const url = `${config.apiUrl.replace(/^http/, 'ws')}/sync/events`;
  let abortController = null;
  let reconnectTimer;
  let failureCount = 0;

  /** Resolves when `signal` aborts, and rejects when the socket closes for any other reason. */
  function receiveMessages(sessionToken, signal) {
    return new Promise((resolve, reject) => {
      if (signal.aborted) {
        resolve();
        return;
      }
      const socket = platform.createWebSocket(url);
      socket.onopen = () => socket.send(JSON.stringify({sessionToken}));
      socket.onmessage = event => {
        failureCount = 0;
        if (JSON.parse(event.data).type === 'records_changed') {
          onRecordsChanged();
        }
      };
      socket.onerror = () => reject(new ApiError({code: 'network_error', message: 'GET /sync/events: socket error'}));
      socket.onclose = event => reject(createCloseError(event.code));
      signal.addEventListener('abort', () => {
        resolve();
        socket.close();
      });
    });
  }

  async function connect() {
    if (abortController) {
      return;
    }
    clearTimeout(reconnectTimer);
    abortController = new AbortController();
    const {signal} = abortController;
    try {
      await api.runWithSessionToken(sessionToken => receiveMessages(sessionToken, signal));
    } catch {
      // A failed session or connection is reported by the sync cycle.
      if (!signal.aborted) {
        abortController = null;
        reconnectTimer = setTimeout(connect, getBackoffDelayMs(++failureCount));
      }
    }
  }

  function disconnect() {
    clearTimeout(reconnectTimer);
    abortController?.abort();
    abortController = null;
  }

  return {connect, disconnect};
}
