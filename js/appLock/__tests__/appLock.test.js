import {act, fireEvent, screen} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../dev/testing/renderApp';

const LOCKED_TITLE = 'Your book is locked';

async function toggleAppLock() {
  const appLockSwitch = await screen.findByRole('switch', {name: 'App lock'});
  await act(async () => fireEvent.press(appLockSwitch));
}

/** Leaves Settings open, with App lock on and every further authentication failing. */
async function renderWithAppLock() {
  const app = await renderApp({clients: [{name: 'Mara Vint'}]});
  await pressButton('Settings');
  await toggleAppLock();
  app.platform.deviceAuthentication.setResult('failed');
  return app;
}

async function simulateBackgroundPeriod({appState}, durationMs) {
  await act(async () => appState.setState('background'));
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + durationMs);
  await act(async () => {
    appState.setState('active');
    Date.now.mockRestore();
  });
}

async function openFilePicker(platform) {
  platform.documentPicker.pickFile = () => new Promise(() => {});
  await pressButton('Import and export');
  await pressButton('Import clients');
  await pressButton('Choose a file');
}

test('the app is locked at launch', async () => {
  const {restartApp} = await renderWithAppLock();

  await restartApp();

  expect(await screen.findByText(LOCKED_TITLE)).toBeVisible();
  expect(screen.queryByText('Mara Vint')).toBeNull();
});

test('Unlock shows the records after a successful authentication', async () => {
  const {platform, restartApp} = await renderWithAppLock();
  await restartApp();
  await screen.findByText(LOCKED_TITLE);
  platform.deviceAuthentication.setResult('authenticated');

  await pressButton('Unlock');

  expect(await screen.findByText('Mara Vint')).toBeVisible();
});

test('the app opens when the phone no longer has a passcode', async () => {
  const {platform, restartApp} = await renderWithAppLock();
  platform.deviceAuthentication.setResult('unavailable');

  await restartApp();

  expect(await screen.findByText('Mara Vint')).toBeVisible();
});

test('a minute in the background locks the app', async () => {
  const {platform} = await renderWithAppLock();

  await simulateBackgroundPeriod(platform, 60_000);

  expect(screen.getByText(LOCKED_TITLE)).toBeVisible();
});

test('half a minute in the background does not lock the app', async () => {
  const {platform} = await renderWithAppLock();

  await simulateBackgroundPeriod(platform, 30_000);

  expect(screen.queryByText(LOCKED_TITLE)).toBeNull();
});

test('setting the clock back in the background locks the app', async () => {
  const {platform} = await renderWithAppLock();

  await simulateBackgroundPeriod(platform, -3_600_000);

  expect(screen.getByText(LOCKED_TITLE)).toBeVisible();
});

test('five minutes in a system picker do not lock the app', async () => {
  const {platform} = await renderWithAppLock();
  await openFilePicker(platform);

  await simulateBackgroundPeriod(platform, 300_000);

  expect(screen.queryByText(LOCKED_TITLE)).toBeNull();
});

test('an hour in a system picker locks the app', async () => {
  const {platform} = await renderWithAppLock();
  await openFilePicker(platform);

  await simulateBackgroundPeriod(platform, 3_600_000);

  expect(screen.getByText(LOCKED_TITLE)).toBeVisible();
});

test('the content is covered in the app switcher', async () => {
  const {platform} = await renderWithAppLock();

  await act(async () => platform.appState.setState('inactive'));

  expect(screen.queryByText('technician@example.com')).toBeNull();
});

test('turning App lock on hides the Android Recents snapshot', async () => {
  const recentsPrivacy = {setContentHidden: jest.fn()};
  await renderApp({platform: {recentsPrivacy}});
  await pressButton('Settings');

  await toggleAppLock();

  expect(recentsPrivacy.setContentHidden).toHaveBeenLastCalledWith(true);
});

test('App lock stays off on a phone without a passcode', async () => {
  const {platform} = await renderApp();
  platform.deviceAuthentication.setResult('unavailable');
  await pressButton('Settings');

  await toggleAppLock();

  expect(await screen.findByText('Set a passcode in your phone’s settings first.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', {name: 'App lock'})).not.toBeChecked();
});

test('App lock stays on after a failed authentication', async () => {
  await renderWithAppLock();

  await toggleAppLock();

  expect(screen.getByRole('switch', {name: 'App lock'})).toBeChecked();
});

test('Android’s back button leaves a locked app', async () => {
  const {platform} = await renderWithAppLock();
  await simulateBackgroundPeriod(platform, 60_000);
  const exitApp = jest.spyOn(platform.backButton, 'exitApp');

  platform.backButton.emitPress();

  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('Android’s back button is not intercepted after unlocking', async () => {
  const {platform} = await renderWithAppLock();
  await simulateBackgroundPeriod(platform, 60_000);
  platform.deviceAuthentication.setResult('authenticated');
  await pressButton('Unlock');
  const exitApp = jest.spyOn(platform.backButton, 'exitApp');

  platform.backButton.emitPress();

  expect(exitApp).not.toHaveBeenCalled();
});
