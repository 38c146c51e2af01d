import {setTimeout} from 'node:timers/promises';
import {act, configure, fireEvent, renderAsync, screen} from '@testing-library/react-native';
import {omit} from 'es-toolkit';
import {App} from '../../js/App';
import {createFakeApi} from '../fakes/api.fake';
import {flattenSeedData} from '../seed/flattenSeedData';
import {createFakeStorage} from '../fakes/storage.fake';
import {createTestPlatform, TEST_ID_TOKEN} from './createTestPlatform';

const CONFIG = {apiUrl: 'https://api.example.com'};

// The first render of a test file also loads the screens' modules.
configure({asyncUtilTimeout: 20000});

async function seedFakeApi(fakeApi, idToken, seedData) {
  fakeApi.setPro(seedData.isPro ?? false);
  await fakeApi.httpTransport({method: 'post', url: '/auth/google', data: {idToken}});
  const {records, photos, formPhotos} = flattenSeedData(seedData);
  records.forEach(({entity, id, fields}) => fakeApi.putRecord(entity, {id, ...fields}));
  const putPhoto = (entity, photo) =>
    fakeApi.putRecord(entity, {...omit(photo, ['photoIndex']), width: 1200, height: 1200, url: `/photos/${photo.id}`});
  photos.forEach(photo => putPhoto('photo', photo));
  formPhotos.forEach(photo => putPhoto('formPhoto', photo));
}

/**
 * Renders the whole app on fakes, at the Sign-in screen.
 *
 * @param {import('../seed/flattenSeedData').SeedData & {platform?: object}} [options] The records on the fake server,
 *   and the adapters to replace.
 */
export async function renderSignedOutApp({platform: adapterOverrides, ...seedData} = {}) {
  const fakeApi = createFakeApi();
  const fakeStorage = createFakeStorage();
  const platform = {...createTestPlatform({fakeApi, fakeStorage}), ...adapterOverrides};
  await seedFakeApi(fakeApi, TEST_ID_TOKEN, seedData);

  /** Kills the app and launches it again on the same storage. */
  async function restartApp() {
    await screen.unmountAsync();
    await renderAsync(<App platform={platform} config={CONFIG} />);
  }

  await renderAsync(<App platform={platform} config={CONFIG} />);
  await screen.findByRole('button', {name: 'Sign in with Google'});
  return {platform, fakeApi, fakeStorage, restartApp};
}

/** Like `renderSignedOutApp`, but resolves at the Client list after the first sync. */
export async function renderApp(options) {
  const app = await renderSignedOutApp(options);
  await pressButton('Sign in with Google');
  await screen.findByRole('button', {name: 'Backup: Up to date'});
  return app;
}

/** @param {string | RegExp} name The accessible name of a button, which may not be on screen yet. */
export async function pressButton(name) {
  const button = await screen.findByRole('button', {name, disabled: false});
  await act(async () => {
    fireEvent.press(button);
  });
  // A navigation completes in the next animation frame, which is a zero timeout in Jest.
  await act(() => setTimeout(0));
}
