import {isConnectionError} from '../../js/api/ApiError';
import {createLogger} from '../../js/platform/logger';
import {createFakeStorage} from './storage.fake';

/** The last error of each operation, from all fake loggers, since `verifyLoggedErrors` last ran. */
const loggedErrors = new Map();
const expectedOperations = new Set();

/** The real logger on in-memory storage. It also records each error for `verifyLoggedErrors`. */
export function createFakeLogger() {
  const logger = createLogger(createFakeStorage().createStorage('errorLog'));
  return {
    ...logger,
    logError(operation, error) {
      // The store logs each failure of its storage, and a test expects the ones that it injects.
      const isInjected = operation === 'access storage' && error.cause?.isInjected;
      if (!isConnectionError(error) && !isInjected) {
        loggedErrors.set(operation, error);
      }
      return logger.logError(operation, error);
    },
  };
}

/** Declares that the current test logs at least one error for `operation`. */
export function expectLoggedError(operation) {
  expectedOperations.add(operation);
}

/** Throws unless the logged operations equal the expected ones, and resets both. Jest runs it after each test. */
export function verifyLoggedErrors() {
  const unexpectedMessages = [...loggedErrors]
    .filter(([operation]) => !expectedOperations.has(operation))
    .map(([operation, error]) => `unexpected error logged for '${operation}': ${error?.stack ?? error}`);
  const missingMessages = [...expectedOperations]
    .filter(operation => !loggedErrors.has(operation))
    .map(operation => `expected an error for '${operation}', but none was logged`);
  loggedErrors.clear();
  expectedOperations.clear();
  const messages = [...unexpectedMessages, ...missingMessages];
  if (messages.length > 0) {
    throw new Error(messages.join('\n'));
  }
}
