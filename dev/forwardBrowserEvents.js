/** While this `localStorage` key is "true" the preview reports that it is offline, also after a reload. */
export const IS_OFFLINE_KEY = 'dev:isOffline';

/** Drives the connectivity and app state fakes, and the logger, from the browser's own events. */
export function forwardBrowserEvents({connectivity, appState, logger}) {
  function updateConnectivity() {
    connectivity.setOnline(navigator.onLine && localStorage.getItem(IS_OFFLINE_KEY) !== 'true');
  }

  updateConnectivity();
  window.addEventListener('online', updateConnectivity);
  window.addEventListener('offline', updateConnectivity);
  window.addEventListener('error', ({error}) => logger.logError('uncaught exception', error));
  window.addEventListener('unhandledrejection', ({reason}) => logger.logError('unhandled rejection', reason));
  document.addEventListener('visibilitychange', () => appState.setState(document.hidden ? 'background' : 'active'));
}
