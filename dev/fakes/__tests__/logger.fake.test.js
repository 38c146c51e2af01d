import {createFakeLogger, expectLoggedError, verifyLoggedErrors} from '../logger.fake';

test('an unexpected error fails the verification', () => {
  createFakeLogger().logError('save set', new Error('disk full'));

  expect(verifyLoggedErrors).toThrow("unexpected error logged for 'save set': Error: disk full");
});

test('an expected error that was not logged fails the verification', () => {
  expectLoggedError('save set');

  expect(verifyLoggedErrors).toThrow("expected an error for 'save set', but none was logged");
});
