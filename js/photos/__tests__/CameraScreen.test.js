import {act, screen} from '@testing-library/react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {expectLoggedError} from '../../../dev/fakes/logger.fake';
import {pressButton} from '../../../dev/testing/renderApp';
import {delayNextConversion, openEditor, pressControl} from './photoScreenHelpers';

test('the shutter stops at 12 photos', async () => {
  await openEditor(10);
  await pressButton('Camera');
  await pressButton('Take photo');
  await pressButton('Take photo');
  expect(screen.getByText('12 of 12 photos')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Take photo'})).toBeDisabled();
});

test('a photo that cannot be stored is reported and not counted', async () => {
  expectLoggedError('import photo');
  const {fakeStorage} = await openEditor();
  await pressButton('Camera');
  fakeStorage.failNextWrite();
  await pressButton('Take photo');
  expect(await screen.findByText(/That photo wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByText('0 of 12 photos')).toBeOnTheScreen();
});

test('Done waits for the last conversion', async () => {
  const {platform} = await openEditor();
  const resumeConversion = delayNextConversion(platform);
  await pressButton('Camera');
  await pressButton('Take photo');
  await pressButton('Done');
  expect(screen.getByRole('button', {name: 'Take photo'})).toBeDisabled();
  await resumeConversion();
  expect(await screen.findByText('1 of 12')).toBeOnTheScreen();
});

test('an interruption is explained and disables the shutter', async () => {
  const {platform} = await openEditor();
  await pressButton('Camera');
  await act(async () => platform.camera.interruptSession());
  expect(screen.getByText('Paused while another app uses the camera')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Take photo'})).toBeDisabled();
});

test('closes when another device deletes the client', async () => {
  const {fakeApi} = await openEditor();
  await pressButton('Camera');
  await act(async () => fakeApi.deleteRecord('client', fakeApi.listRecords('client')[0].id));
  await pressButton('OK');
  expect(await screen.findByRole('button', {name: 'Back to clients'})).toBeOnTheScreen();
});

test('switches the torch on', async () => {
  const {platform} = await openEditor();
  await pressButton('Camera');
  await pressControl('switch', 'Torch');
  expect(platform.camera.settings.isTorchOn).toBe(true);
});

test('a preset sets the zoom', async () => {
  const {platform} = await openEditor();
  await pressButton('Camera');
  await pressControl('radio', '2×');
  expect(platform.camera.settings.zoom).toBe(2);
});

test('a pinch zooms up to 6×', async () => {
  const {platform} = await openEditor();
  await pressButton('Camera');
  await act(async () => fireGestureHandler(getByGestureTestId('zoomPinch'), [{scale: 1}, {scale: 2}, {scale: 20}]));
  expect(platform.camera.settings.zoom).toBe(6);
});

test('a tap focuses on its point', async () => {
  const {platform} = await openEditor();
  await pressButton('Camera');
  await act(async () => fireGestureHandler(getByGestureTestId('focusTap'), [{x: 120, y: 200}]));
  expect(platform.camera.settings.focusPoint).toEqual({x: 120, y: 200});
});

test.each([
  ['denied', 'Allow the camera'],
  ['missing', 'No camera found'],
])('a %s camera is explained and does not block saving', async (cameraState, expectedTitle) => {
  const {platform} = await openEditor();
  platform.camera.setState(cameraState);
  await pressButton('Camera');
  expect(await screen.findByRole('heading', {name: expectedTitle})).toBeOnTheScreen();
  await pressButton('Go back');
  await pressButton('Save set');
  expect(await screen.findByRole('button', {name: 'New set'})).toBeOnTheScreen();
});

test('a camera that fails to start is explained and logged', async () => {
  expectLoggedError('start camera');
  const {platform} = await openEditor();
  platform.camera.setState('failed');
  await pressButton('Camera');
  expect(await screen.findByRole('heading', {name: 'The camera didn’t start'})).toBeOnTheScreen();
});

test('starts after access is allowed in the system settings', async () => {
  const {platform} = await openEditor();
  platform.camera.setState('denied');
  platform.linking.openSettings.mockImplementation(async () => {
    platform.camera.setState('available');
    platform.appState.setState('active');
  });
  await pressButton('Camera');
  await pressButton('Open Settings');
  expect(await screen.findByRole('button', {name: 'Take photo'})).toBeEnabled();
});
