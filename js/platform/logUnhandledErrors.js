/* global ErrorUtils, HermesInternal */

/**
 * Logs uncaught exceptions and unhandled rejections. A debug build shows them in LogBox instead.
 *
 * @param {ReturnType<import('./logger').createLogger>} logger
 */
export function logUnhandledErrors(logger) {
  const handleError = ErrorUtils.getGlobalHandler();
  // The default handler ends the process after a fatal error, so it runs once the entry is saved.
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    await logger.logError('uncaught exception', error);
    handleError(error, isFatal);
  });
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (rejectionId, error) => logger.logError('unhandled rejection', error),
  });
}
