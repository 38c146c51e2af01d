import {screen, waitFor} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../dev/testing/renderApp';

async function addFormPhoto() {
  const app = await renderApp({clients: [{name: 'Mara Vint'}]});
  for (const name of [/Mara Vint/, /Consultation/, 'Add a photo of a form', 'Take photo', 'Done']) {
    await pressButton(name);
  }
  await waitFor(() => expect(app.fakeApi.listRecords('formPhoto')).toHaveLength(1));
  return app;
}

test('a photo from the camera shows on the card', async () => {
  await addFormPhoto();
  expect(await screen.findByText('1 of 12')).toBeOnTheScreen();
});

test('the viewer deletes one', async () => {
  const {fakeApi} = await addFormPhoto();
  for (const name of ['Photo 1 of 1', 'Delete', 'Delete photo']) {
    await pressButton(name);
  }
  await waitFor(() => expect(fakeApi.listRecords('formPhoto')).toEqual([]));
});
