const NORMAL_CLOSE_CODE = 1000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;
export const ABNORMAL_CLOSE_CODE = 1006;

/** The client's end of `GET /sync/events`. Its events are delivered asynchronously, as a real socket's are. */
export function createFakeWebSocket({sessions, settings, openSockets}) {
  let unsubscribe;

  function sendRecordsChanged() {
    Promise.resolve().then(() => openSockets.has(socket) && socket.onmessage({data: '{"type":"records_changed"}'}));
  }

  const socket = {
    send(message) {
      const account = sessions.findAccount(JSON.parse(message).sessionToken);
      if (account) {
        unsubscribe = account.subscribe(sendRecordsChanged);
        sendRecordsChanged();
      } else {
        socket.close(UNAUTHENTICATED_CLOSE_CODE);
      }
    },
    close(code = NORMAL_CLOSE_CODE) {
      if (openSockets.delete(socket)) {
        unsubscribe?.();
        Promise.resolve().then(() => socket.onclose({code}));
      }
    },
  };

  openSockets.add(socket);
  Promise.resolve().then(() => {
    if (!settings.isReachable) {
      socket.close(ABNORMAL_CLOSE_CODE);
    } else if (openSockets.has(socket)) {
      socket.onopen();
    }
  });
  return socket;
}
