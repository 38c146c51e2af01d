import {screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../dev/testing/renderApp';
import {openSet} from './photoScreenHelpers';

test("adds a photo to the last set in three taps from the client's page", async () => {
  const {fakeApi} = await openSet(0);
  await pressButton('Back');
  for (const name of ['Add a photo', 'Take photo', 'Done']) {
    await pressButton(name);
  }
  expect(await screen.findByRole('button', {name: 'New set'})).toBeOnTheScreen();
  await waitFor(() =>
    expect(fakeApi.listRecords('photo')).toMatchObject([{setId: fakeApi.listRecords('lashSet')[0].id}]),
  );
});

test('adds from the library on a device without a camera', async () => {
  const {platform} = await openSet(0);
  platform.camera.setState('missing');
  await pressButton('Add a photo');
  await pressButton('Choose from library');
  expect(await screen.findByRole('button', {name: /^Photo 1 of 1/})).toBeOnTheScreen();
});
