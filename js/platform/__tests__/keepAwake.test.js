import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {keepAwake} from '../keepAwake';

jest.mock('expo-keep-awake', () => ({activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn()}));

test('activates and deactivates the same tag', async () => {
  await keepAwake.activateTag('map');
  await keepAwake.deactivateTag('map');

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('map');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('map');
});

test('rejects when Android has no current activity', async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('Unable to activate keep awake'));

  await expect(keepAwake.activateTag('map')).rejects.toThrow('Unable to activate keep awake');
});
