import {createEmitter} from '../utilities/createEmitter';

/**
 * Reports unsynced work that another device's delete discarded. One delete can surface several times, as a refused
 * upload and as tombstones, so a client is reported once until `reset`. Reports are buffered until a screen subscribes.
 */
export function createDiscardedWorkNotifier() {
  const emitter = createEmitter();
  const reportedClientIds = new Set();
  const bufferedReports = [];

  function flushReports() {
    if (emitter.hasListeners()) {
      bufferedReports.splice(0).forEach(work => emitter.emit(work));
    }
  }

  return {
    /** @param {import('../store/records/tombstones').DiscardedWork} work */
    reportWork(work) {
      if (!reportedClientIds.has(work.clientId)) {
        reportedClientIds.add(work.clientId);
        bufferedReports.push(work);
        flushReports();
      }
    },
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      flushReports();
      return unsubscribe;
    },
    reset: () => reportedClientIds.clear(),
  };
}
