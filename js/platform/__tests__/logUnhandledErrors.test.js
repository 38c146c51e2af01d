import {createFakeLogger, expectLoggedError} from '../../../dev/fakes/logger.fake';
import {logUnhandledErrors} from '../logUnhandledErrors';

function installHandlers(handleError) {
  global.ErrorUtils = {getGlobalHandler: () => handleError, setGlobalHandler: jest.fn()};
  global.HermesInternal = {enablePromiseRejectionTracker: jest.fn()};
  const logger = createFakeLogger();
  logUnhandledErrors(logger);
  const [handleException] = global.ErrorUtils.setGlobalHandler.mock.lastCall;
  const [{onUnhandled}] = global.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;
  return {logger, handleException, onUnhandled};
}

test('an uncaught exception is logged and then passed to the default handler', async () => {
  expectLoggedError('uncaught exception');
  const handleError = jest.fn();
  const error = new TypeError('undefined is not a function');

  await installHandlers(handleError).handleException(error, true);

  expect(handleError).toHaveBeenCalledWith(error, true);
});

test('an unhandled rejection is logged', async () => {
  expectLoggedError('unhandled rejection');
  const {logger, onUnhandled} = installHandlers(jest.fn());

  onUnhandled(1, new RangeError('invalid length'));

  expect(await logger.readLog()).toContain('unhandled rejection: RangeError');
});
