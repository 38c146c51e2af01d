import {getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';
import {tokenStorage} from '../tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const TOKENS = {accountId: 'account-1', sessionToken: 'session', refreshToken: 'refresh'};

beforeEach(() => {
  const itemsByService = new Map();
  getGenericPassword.mockImplementation(async ({service}) => itemsByService.get(service) ?? false);
  resetGenericPassword.mockImplementation(async ({service}) => itemsByService.delete(service));
  setGenericPassword.mockImplementation(async (username, password, {service}) => {
    itemsByService.set(service, {username, password});
    return {service};
  });
});

test('reads the tokens that it saved', async () => {
  await tokenStorage.saveTokens(TOKENS);

  expect(await tokenStorage.readTokens()).toEqual(TOKENS);
});

test('reads null after clearTokens', async () => {
  await tokenStorage.saveTokens(TOKENS);

  await tokenStorage.clearTokens();

  expect(await tokenStorage.readTokens()).toBeNull();
});

test('keeps the tokens out of backups to another device', async () => {
  await tokenStorage.saveTokens(TOKENS);

  expect(setGenericPassword.mock.lastCall[2].accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('saveTokens rejects when the keychain refuses the item', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(tokenStorage.saveTokens(TOKENS)).rejects.toThrow('the keychain refused the item');
});

test('readTokens does not report a locked keychain as missing tokens', async () => {
  getGenericPassword.mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(tokenStorage.readTokens()).rejects.toThrow('User interaction is not allowed');
});
