import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {useColorScheme} from 'react-native';
import {pressButton, renderApp, renderSignedOutApp} from '../../../dev/testing/renderApp';

async function openViewer() {
  const lashSet = {date: '2026-12-27', styleName: 'Wispy cat', photoIndexes: [0]};
  const app = await renderApp({clients: [{name: 'Mara Vint', lashSets: [lashSet]}]});
  for (const name of [/Mara Vint/, /Wispy cat/, 'Photo 1 of 1']) {
    await pressButton(name);
  }
  return app;
}

afterEach(() => useColorScheme.mockReturnValue('light'));

test('the status bar is light on Sign-in', async () => {
  const {platform} = await renderSignedOutApp();

  expect(platform.statusBar.hasLightContent()).toBe(true);
});

test.each([
  ['light', false],
  ['dark', true],
])('in the %s theme, hasLightContent is %s on the client list', async (colorScheme, expectedValue) => {
  useColorScheme.mockReturnValue(colorScheme);

  const {platform} = await renderApp();

  expect(platform.statusBar.hasLightContent()).toBe(expectedValue);
});

test('the status bar is light on App lock’s cover', async () => {
  const {platform} = await renderApp();
  await pressButton('Settings');
  await act(async () => fireEvent.press(screen.getByRole('switch', {name: 'App lock'})));

  await act(async () => platform.appState.setState('background'));

  expect(platform.statusBar.hasLightContent()).toBe(true);
});

test('the status bar stays light when Compare returns to the viewer', async () => {
  const {platform} = await openViewer();
  await pressButton('Compare');

  await pressButton('Close');

  await waitFor(() => expect(screen.queryByText('Nothing to compare yet', {includeHiddenElements: true})).toBeNull());
  expect(platform.statusBar.hasLightContent()).toBe(true);
});

test('the status bar is dark again after the viewer closes', async () => {
  const {platform} = await openViewer();

  await pressButton('Close');

  await waitFor(() => expect(platform.statusBar.hasLightContent()).toBe(false));
});
