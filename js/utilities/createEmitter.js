/** Creates a channel for one kind of event. `subscribe` returns the function that unsubscribes. */
export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(event) {
      [...listeners].forEach(listener => listener(event));
    },
  };
}
