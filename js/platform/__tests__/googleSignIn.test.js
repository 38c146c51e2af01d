import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {createGoogleSignIn} from '../googleSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {configure: jest.fn(), hasPlayServices: jest.fn(), signIn: jest.fn(), signOut: jest.fn()},
  isSuccessResponse: response => response.type === 'success',
}));

const googleSignIn = createGoogleSignIn({webClientId: 'web', iosClientId: 'ios'});

beforeEach(() => {
  jest.resetAllMocks();
  GoogleSignin.signIn.mockResolvedValue({type: 'success', data: {idToken: 'id-token'}});
});

test('returns the ID token of the chosen account', async () => {
  expect(await googleSignIn.requestIdToken()).toBe('id-token');
});

test('forgets the previous account before it shows the chooser', async () => {
  await googleSignIn.requestIdToken();

  const {signIn, signOut} = GoogleSignin;
  expect(signOut.mock.invocationCallOrder[0]).toBeLessThan(signIn.mock.invocationCallOrder[0]);
});

test('returns null when the user cancels', async () => {
  GoogleSignin.signIn.mockResolvedValue({type: 'cancelled', data: null});

  expect(await googleSignIn.requestIdToken()).toBeNull();
});

test('rejects without Google Play services', async () => {
  GoogleSignin.hasPlayServices.mockRejectedValue(new Error('Play services not available'));

  await expect(googleSignIn.requestIdToken()).rejects.toThrow('Play services not available');
});
