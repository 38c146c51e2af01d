import {mapValues} from 'es-toolkit';
import {expectLoggedError} from '../../../dev/fakes/logger.fake';
import {startTestDevice, TEST_ID_TOKEN} from '../../../dev/testing/startTestDevice';
import FORMAT_2 from '../../store/__tests__/fixtures/format2.json';

let device;
let accountId;

function getSession() {
  return device.sessionManager.getSession();
}

/** Launches on what the first release left after an expired session: its store and its files, without tokens. */
async function launchWithReleasedStore(metadataFields) {
  const user = {...FORMAT_2.metadata.user, accountId};
  const entries = {...FORMAT_2, metadata: {...FORMAT_2.metadata, user, ...metadataFields}};
  await device.storage
    .createStorage(`account-${accountId}`)
    .setMany(mapValues(entries, value => JSON.stringify(value)));
  device.platform.photoFiles.addSamplePhoto(accountId, FORMAT_2['pendingUploadIds:0'][0]);
  await device.restartApp();
}

beforeEach(async () => {
  device = await startTestDevice();
  accountId = device.store.getUser().accountId;
  await device.sessionManager.signOut();
});

test('the empty database that a sign-out leaves is not a kept store', async () => {
  await device.restartApp();

  expect(getSession()).toMatchObject({status: 'signedOut', keptStores: []});
});

test('the store of the open account is not checked for deletion', async () => {
  await device.sessionManager.signIn(TEST_ID_TOKEN);
  const requestCount = device.fakeApi.listRequests('POST /auth/refresh').length;

  await device.sessionManager.removeDeletedAccounts();

  expect(device.fakeApi.listRequests('POST /auth/refresh')).toHaveLength(requestCount);
});

test('a store that cannot be read does not block Sign-in', async () => {
  expectLoggedError('read kept store');

  await launchWithReleasedStore({formatVersion: 99});

  expect(getSession()).toMatchObject({status: 'signedOut', keptStores: []});
});

test('a database directory that cannot be listed does not block Sign-in', async () => {
  expectLoggedError('list kept stores');
  jest.spyOn(device.platform, 'listDatabaseNames').mockRejectedValue(new Error('EACCES'));

  await device.restartApp();

  expect(getSession()).toMatchObject({status: 'signedOut', keptStores: []});
});

describe('a store that the first release kept', () => {
  test('is listed with its email and its unsynced work', async () => {
    await launchWithReleasedStore();

    expect(getSession().keptStores).toMatchObject([{email: 'technician@example.com', hasUnsyncedWork: true}]);
  });

  test('can be removed by hand', async () => {
    await launchWithReleasedStore();

    await device.sessionManager.removeKeptStore(accountId);

    expect(device.storage.getEntries()).toEqual({});
    expect(device.platform.photoFiles.listUris()).toEqual([]);
  });

  test('is removed once its account is deleted', async () => {
    await launchWithReleasedStore();
    device.fakeApi.deleteAccount();

    await device.sessionManager.removeDeletedAccounts();

    expect(device.storage.getEntries()).toEqual({});
    expect(device.platform.photoFiles.listUris()).toEqual([]);
  });

  test('is still listed after an interrupted removal', async () => {
    expectLoggedError('open or close account');
    await launchWithReleasedStore();
    jest.spyOn(device.platform.photoFiles, 'deleteAccountFiles').mockRejectedValueOnce(new Error('interrupted'));
    await device.sessionManager.removeKeptStore(accountId);

    await device.restartApp();

    expect(getSession().keptStores).toHaveLength(1);
  });

  test('leaves App lock on when it is removed by hand', async () => {
    await launchWithReleasedStore({preferences: {isAppLockEnabled: true}});
    await device.sessionManager.removeKeptStore(accountId);

    await device.sessionManager.signIn(TEST_ID_TOKEN);

    expect(device.store.getPreference('isAppLockEnabled')).toBe(true);
  });

  test('has its records after a sign-in', async () => {
    await launchWithReleasedStore();

    await device.sessionManager.signIn(TEST_ID_TOKEN);

    expect(device.store.getClients()).toHaveLength(3);
  });
});
