import {expectLoggedError} from '../../../dev/fakes/logger.fake';
import {advanceTime, saveTestSet, startOfflineTestDevice, TEST_ID_TOKEN} from '../../../dev/testing/startTestDevice';

const OTHER_ID_TOKEN = 'dev:other:other@example.com';
const NO_LOCAL_DATA = {entries: {}, fileUris: [], tokens: null};

let device;

// Every test starts offline, with one client, one set and one photo that are not synced.
beforeEach(async () => {
  device = await startOfflineTestDevice();
  const client = await device.store.createRecord('client', {name: 'Mara Vint'});
  await saveTestSet(device, client.id, {photoCount: 1});
});

function getSession() {
  return device.sessionManager.getSession();
}

async function readLocalData() {
  return {
    entries: device.storage.getEntries(),
    fileUris: device.platform.photoFiles.listUris(),
    tokens: await device.platform.tokenStorage.readTokens(),
  };
}

describe('launch', () => {
  test('opens the records offline with an expired session token', async () => {
    device.fakeApi.expireSessionTokens();

    await device.restartApp();
    await advanceTime(60000);

    expect(device.store.getClients()).toMatchObject([{name: 'Mara Vint'}]);
  });

  test('opens the records when the first keychain read throws', async () => {
    device.platform.tokenStorage.failNextReads(1);

    await Promise.all([device.restartApp(), advanceTime(1000)]);

    expect(device.store.getClients()).toMatchObject([{name: 'Mara Vint'}]);
  });

  test('reports a keychain that keeps failing, instead of signing out', async () => {
    expectLoggedError('open or close account');
    device.platform.tokenStorage.failNextReads(Infinity);

    await Promise.all([device.restartApp(), advanceTime(1000)]);

    expect(getSession().status).toBe('storageFailed');
  });

  test('reopens the store of a disposed session', async () => {
    await device.sessionManager.dispose();

    await device.sessionManager.restoreSession();

    await expect(device.store.createRecord('client', {name: 'Noor'})).resolves.toMatchObject({name: 'Noor'});
  });

  test('signs out when tokens exist without a store', async () => {
    await device.platform.createStorage(`account-${device.store.getUser().accountId}`).clear();

    await device.restartApp();

    expect(getSession()).toMatchObject({status: 'signedOut', signOutReason: null});
    expect(await readLocalData()).toEqual(NO_LOCAL_DATA);
  });
});

describe('after the refresh token expires', () => {
  beforeEach(async () => {
    device.fakeApi.expireRefreshTokens();
    await device.setOnline(true);
  });

  test('the session is signed out as expired', () => {
    expect(getSession()).toMatchObject({status: 'signedOut', signOutReason: 'sessionExpired', account: null});
  });

  test('signing in again sends the queued changes', async () => {
    await device.sessionManager.signIn(TEST_ID_TOKEN);
    await advanceTime();

    expect(device.fakeApi.listRecords('client')).toMatchObject([{name: 'Mara Vint'}]);
  });

  test('another account sees and sends none of them', async () => {
    await device.sessionManager.signIn(OTHER_ID_TOKEN);
    await advanceTime();

    expect(device.store.getClients()).toEqual([]);
    expect(device.fakeApi.listRecords('client')).toEqual([]);
  });

  test('they outlast the sign-out of another account', async () => {
    await device.sessionManager.signIn(OTHER_ID_TOKEN);
    await device.sessionManager.signOut();

    await device.sessionManager.signIn(TEST_ID_TOKEN);

    expect(device.store.getUnsyncedCount()).toBe(3);
  });

  test('the kept store is listed after a restart', async () => {
    await device.restartApp();

    expect(getSession().keptStores).toMatchObject([{email: 'technician@example.com', hasUnsyncedWork: true}]);
  });

  test('the kept store stays while its account exists', async () => {
    await device.sessionManager.removeDeletedAccounts();

    expect(getSession().keptStores).toHaveLength(1);
  });

  test('the kept store is removed once its account is deleted', async () => {
    device.fakeApi.deleteAccount();

    await device.sessionManager.removeDeletedAccounts();

    expect(getSession()).toMatchObject({signOutReason: 'accountDeleted', keptStores: []});
    expect(await readLocalData()).toEqual(NO_LOCAL_DATA);
  });

  test('the kept store of a deleted account is removed while a new account is signed in', async () => {
    device.fakeApi.deleteAccount();
    await device.sessionManager.signIn(TEST_ID_TOKEN);

    await device.sessionManager.removeDeletedAccounts();

    expect(JSON.stringify(device.storage.getEntries())).not.toContain('Mara Vint');
    expect(getSession().status).toBe('signedIn');
  });

  test('the kept store can be removed by hand', async () => {
    await device.sessionManager.removeKeptStore(getSession().keptStores[0].accountId);

    expect(await readLocalData()).toEqual(NO_LOCAL_DATA);
  });

  test('a failed sign-in rejects and stays signed out', async () => {
    await expect(device.sessionManager.signIn('unsigned')).rejects.toMatchObject({status: 401});

    expect(getSession().status).toBe('signedOut');
  });
});

describe('sign-out', () => {
  test('deletes the store, the files and the tokens while offline', async () => {
    await device.sessionManager.signOut();

    expect(await readLocalData()).toEqual(NO_LOCAL_DATA);
  });

  test('does not wait for a server that never responds', async () => {
    device.fakeApi.setReachable(true);
    device.delayNextResponse('POST /auth/logout');

    await device.sessionManager.signOut();

    expect(getSession()).toMatchObject({status: 'signedOut', signOutReason: null});
  });

  test('revokes the session on the server', async () => {
    device.fakeApi.setReachable(true);

    await device.sessionManager.signOut();
    await advanceTime();

    expect(device.fakeApi.listRequests('POST /auth/logout')).toHaveLength(1);
  });

  test('is completed by the next launch when it was interrupted', async () => {
    expectLoggedError('open or close account');
    jest.spyOn(device.platform.photoFiles, 'deleteAccountFiles').mockRejectedValueOnce(new Error('interrupted'));
    await device.sessionManager.signOut();

    await device.restartApp();

    expect(await readLocalData()).toEqual(NO_LOCAL_DATA);
  });

  test.each(['GET /sync', 'POST /auth/refresh'])('drops a late response to %s', async route => {
    device.fakeApi.expireSessionTokens();
    const deliverResponse = device.delayNextResponse(route);
    await device.setOnline(true);

    await device.sessionManager.signOut();
    await deliverResponse();

    expect(await readLocalData()).toEqual(NO_LOCAL_DATA);
  });
});

describe('App lock', () => {
  beforeEach(() => device.store.savePreference('isAppLockEnabled', true));

  async function signIn(idToken) {
    device.fakeApi.setReachable(true);
    await device.sessionManager.signIn(idToken);
  }

  test('is still on after sign-out and sign-in', async () => {
    await device.sessionManager.signOut();

    await signIn(TEST_ID_TOKEN);

    expect(device.store.getPreference('isAppLockEnabled')).toBe(true);
  });

  test('is still on after the kept store is removed by hand', async () => {
    device.fakeApi.expireRefreshTokens();
    await device.setOnline(true);
    await device.sessionManager.removeKeptStore(getSession().keptStores[0].accountId);

    await signIn(TEST_ID_TOKEN);

    expect(device.store.getPreference('isAppLockEnabled')).toBe(true);
  });

  test('does not apply to another account', async () => {
    await device.sessionManager.signOut();

    await signIn(OTHER_ID_TOKEN);

    expect(device.store.getPreference('isAppLockEnabled')).toBeUndefined();
  });
});

describe('account deletion', () => {
  test('with an expired session reports that nothing was deleted', async () => {
    device.fakeApi.expireRefreshTokens();
    device.fakeApi.setReachable(true);

    await device.sessionManager.deleteAccount();

    expect(getSession()).toMatchObject({status: 'signedOut', signOutReason: 'sessionExpiredBeforeDeletion'});
  });

  test('deletes the local data once the server confirms', async () => {
    device.fakeApi.setReachable(true);

    await device.sessionManager.deleteAccount();

    expect(getSession()).toMatchObject({status: 'signedOut', signOutReason: 'accountDeleted'});
    expect(await readLocalData()).toEqual(NO_LOCAL_DATA);
  });

  test('keeps the local data when the server cannot be reached', async () => {
    const localData = await readLocalData();

    await expect(device.sessionManager.deleteAccount()).rejects.toMatchObject({code: 'network_error'});

    expect(await readLocalData()).toEqual(localData);
  });

  test('keeps the local data when a proxy responds with a 200 page', async () => {
    const localData = await readLocalData();
    device.fakeApi.setReachable(true);
    device.fakeApi.interceptNextRequest('DELETE /account', () => ({status: 200, data: '<html>Maintenance</html>'}));

    await expect(device.sessionManager.deleteAccount()).rejects.toMatchObject({code: 'network_error'});

    expect(await readLocalData()).toEqual(localData);
  });

  test('succeeds on a retry after its response was lost', async () => {
    device.fakeApi.setReachable(true);
    device.loseNextResponse('DELETE /account');
    await expect(device.sessionManager.deleteAccount()).rejects.toMatchObject({code: 'network_error'});

    await device.sessionManager.deleteAccount();

    expect(await readLocalData()).toEqual(NO_LOCAL_DATA);
  });

  test('on another device deletes this device’s copy', async () => {
    device.fakeApi.deleteAccount();

    await device.setOnline(true);

    expect(getSession()).toMatchObject({status: 'signedOut', signOutReason: 'accountDeleted'});
    expect(await readLocalData()).toEqual(NO_LOCAL_DATA);
  });
});
