import {applyChange} from './api/changes';
import {createErrorResponse, routeRequest} from './api/routes';
import {createFakeSessions} from './api/sessions';
import {ABNORMAL_CLOSE_CODE, createFakeWebSocket} from './api/webSocket';

/** @typedef {{route: string, params: object, body: *, sessionToken?: string}} FakeRequest `route` is like 'GET /sync'. */

/** @param {string|FormData|object|undefined} data */
function parseBody(data) {
  if (typeof data === 'string') {
    return JSON.parse(data);
  }
  return data?.entries ? Object.fromEntries(data.entries()) : data;
}

/** Serializing JSON keeps the app from sharing objects with the server. */
async function encodeResponse({status, headers = {}, data}) {
  return {status, headers, data: data instanceof Blob ? await data.arrayBuffer() : JSON.stringify(data)};
}

/** @returns {FakeRequest} */
function parseRequest({method, url, params, data, headers}) {
  const path = url.replace(/^https?:\/\/[^/]+|\?.*$/g, '');
  return {
    route: `${method.toUpperCase()} ${path}`,
    params: params ?? {},
    body: parseBody(data),
    sessionToken: headers?.Authorization?.replace('Bearer ', ''),
  };
}

/** An in-memory server behind an axios adapter. Its record functions act on the account that signed in last. */
export function createFakeApi() {
  const sessions = createFakeSessions();
  const settings = {isPro: false, isReachable: true, getRejectionCode: null};
  const server = {sessions, settings, photoFiles: new Map(), purchaseOwnerIds: new Map(), openSockets: new Set()};
  const requests = [];
  const interceptors = [];

  async function handleRequest(request) {
    if (!settings.isReachable) {
      throw new Error(`${request.route}: the fake API is unreachable`);
    }
    requests.push(request);
    const respond = () => routeRequest(server, request);
    const interceptorIndex = interceptors.findIndex(({route}) => route === request.route);
    return interceptorIndex < 0 ? respond() : interceptors.splice(interceptorIndex, 1)[0].interceptor(respond);
  }

  function httpTransport(config) {
    return new Promise((resolve, reject) => {
      config.signal?.addEventListener('abort', () => reject(new Error('request aborted')));
      handleRequest(parseRequest(config)).then(encodeResponse).then(resolve, reject);
    });
  }

  /**
   * Replaces the handling of the next request to `route`.
   *
   * @param {string} route For example 'POST /sync'.
   * @param {(respond: () => object) => object|Promise<object>} interceptor Returns `{status, data}`, or throws for a
   *   network error. `respond` runs the normal handler.
   */
  function interceptNextRequest(route, interceptor) {
    interceptors.push({route, interceptor});
  }

  function closeSockets(closeCode) {
    [...server.openSockets].forEach(socket => socket.close(closeCode));
  }

  return {
    httpTransport,
    createWebSocket: () => createFakeWebSocket(server),

    putRecord: (entity, fields) => sessions.getLastAccount().putRecord(entity, fields),
    deleteRecord: (entity, id) => sessions.getLastAccount().deleteRecord(entity, id),
    listRecords: entity => sessions.getLastAccount().listRecords(entity),
    /** Merges another device's change, where `putRecord` overwrites. Returns the error code if it is rejected. */
    pushChange: change => applyChange(sessions.getLastAccount(), change),
    createBackup: () => sessions.getLastAccount().createBackup(),
    restoreBackup: backup => sessions.getLastAccount().restoreBackup(backup),
    deleteAccount: () => sessions.deleteAccount(sessions.getLastAccount()),
    expireSessionTokens: sessions.expireSessionTokens,
    expireRefreshTokens: sessions.expireRefreshTokens,
    setPro(isPro) {
      settings.isPro = isPro;
    },
    /** @param {((change: object) => string|undefined|false)|null} getRejectionCode */
    rejectChanges(getRejectionCode) {
      settings.getRejectionCode = getRejectionCode;
    },

    setReachable(isReachable) {
      settings.isReachable = isReachable;
      if (!isReachable) {
        closeSockets(ABNORMAL_CLOSE_CODE);
      }
    },
    interceptNextRequest,
    failNextRequest: (route, status, code) => interceptNextRequest(route, () => createErrorResponse(status, code)),
    listRequests: route => requests.filter(request => request.route === route),
    closeSockets,
    getOpenSocketCount: () => server.openSockets.size,
  };
}
