import {createEmitter} from '../../js/utilities/createEmitter';

/** Connectivity that starts online. Like NetInfo it is only a hint: `setOnline(false)` blocks no request. */
export function createFakeConnectivity() {
  const emitter = createEmitter();
  let isOnline = true;

  return {
    subscribe(listener) {
      if (!isOnline) {
        listener(false);
      }
      return emitter.subscribe(listener);
    },
    setOnline(nextIsOnline) {
      if (nextIsOnline !== isOnline) {
        isOnline = nextIsOnline;
        emitter.emit(isOnline);
      }
    },
  };
}
