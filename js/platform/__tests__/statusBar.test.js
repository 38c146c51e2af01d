import {requireNativeModule} from 'expo';
import {Platform, StatusBar} from 'react-native';
import {statusBar} from '../statusBar';

jest.mock('expo', () => ({requireNativeModule: jest.fn()}));

function mockPlatform(os) {
  const nativeModule = {setLightContent: jest.fn()};
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(StatusBar, 'setBarStyle').mockImplementation(() => {});
  requireNativeModule.mockReturnValue(nativeModule);
  return nativeModule;
}

afterEach(() => jest.restoreAllMocks());

test('sets the style through the native module on iOS', async () => {
  const nativeModule = mockPlatform('ios');

  await statusBar.setLightContent(true);

  expect(nativeModule.setLightContent).toHaveBeenCalledWith(true);
});

test('does not call React Native’s StatusBar on iOS, where that logs an error', async () => {
  mockPlatform('ios');

  await statusBar.setLightContent(true);

  expect(StatusBar.setBarStyle).not.toHaveBeenCalled();
});

test.each([
  [true, 'light-content'],
  [false, 'dark-content'],
])('setLightContent(%s) sets %s on Android', async (isLight, expectedStyle) => {
  mockPlatform('android');

  await statusBar.setLightContent(isLight);

  expect(StatusBar.setBarStyle).toHaveBeenCalledWith(expectedStyle);
});
