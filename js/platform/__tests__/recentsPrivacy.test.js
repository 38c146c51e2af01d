import {requireNativeModule} from 'expo';
import {Platform} from 'react-native';
import {recentsPrivacy} from '../recentsPrivacy';

jest.mock('expo', () => ({requireNativeModule: jest.fn()}));

function mockNativeModule(os) {
  const nativeModule = {setContentHidden: jest.fn()};
  jest.replaceProperty(Platform, 'OS', os);
  requireNativeModule.mockReset().mockReturnValue(nativeModule);
  return nativeModule;
}

test('hides the content through the native module on Android', async () => {
  const nativeModule = mockNativeModule('android');

  await recentsPrivacy.setContentHidden(true);

  expect(nativeModule.setContentHidden).toHaveBeenCalledWith(true);
});

test('rejects when the native call fails', async () => {
  mockNativeModule('android').setContentHidden.mockRejectedValue(new Error('No current activity'));

  await expect(recentsPrivacy.setContentHidden(true)).rejects.toThrow('No current activity');
});

test('loads no native module on iOS, which has none', async () => {
  mockNativeModule('ios');

  await recentsPrivacy.setContentHidden(true);

  expect(requireNativeModule).not.toHaveBeenCalled();
});
