import {authenticateAsync, cancelAuthenticate, getEnrolledLevelAsync, SecurityLevel} from 'expo-local-authentication';
import {Platform} from 'react-native';
import {deviceAuthentication} from '../deviceAuthentication';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  cancelAuthenticate: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: {NONE: 0, SECRET: 1},
}));

beforeEach(() => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
});

afterEach(() => jest.restoreAllMocks());

test('a phone without a passcode is unavailable', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await deviceAuthentication.authenticateUser('Unlock')).toBe('unavailable');
});

test('a sensor error on a phone with a passcode is a failure', async () => {
  authenticateAsync.mockResolvedValue({success: false, error: 'not_available'});

  expect(await deviceAuthentication.authenticateUser('Unlock')).toBe('failed');
});

test('an Android request that never settled does not block the next one', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  authenticateAsync.mockResolvedValue({success: false, error: 'app_cancel'});
  cancelAuthenticate.mockImplementation(async () => {
    authenticateAsync.mockResolvedValue({success: true});
  });

  expect(await deviceAuthentication.authenticateUser('Unlock')).toBe('authenticated');
});
