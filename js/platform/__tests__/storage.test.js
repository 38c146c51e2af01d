import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {createStorage, listDatabaseNames} from '../storage';

jest.mock('@react-native-async-storage/async-storage', () => ({createAsyncStorage: jest.fn()}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: {MainBundleDir: '/data/com.lashfolio.app', ApplicationSupportDir: '/Library/Application Support'},
    exists: jest.fn(),
    ls: jest.fn(),
  },
}));
jest.mock('react-native-device-info', () => ({getBundleId: () => 'com.lashfolio.app'}));

const {fs} = ReactNativeBlobUtil;

test('reads from the database with the given name', async () => {
  createAsyncStorage.mockImplementation(databaseName => ({getAllKeys: async () => [`key of ${databaseName}`]}));

  expect(await createStorage('account-1').getAllKeys()).toEqual(['key of account-1']);
});

test('rejects when a write fails', async () => {
  createAsyncStorage.mockReturnValue({setMany: jest.fn().mockRejectedValue(new Error('database or disk is full'))});

  await expect(createStorage('account-1').setMany({key: 'value'})).rejects.toThrow('database or disk is full');
});

test.each([
  ['android', '/data/com.lashfolio.app/databases/async-storage/databases'],
  ['ios', '/Library/Application Support/com.lashfolio.app/async-storage/databases'],
])('on %s, lists the databases in %s', async (os, expectedPath) => {
  jest.replaceProperty(Platform, 'OS', os);
  fs.exists.mockResolvedValue(true);
  fs.ls.mockImplementation(async path => (path === expectedPath ? ['account-1', 'errorLog'] : []));

  expect(await listDatabaseNames()).toEqual(['account-1', 'errorLog']);
});

test('lists no database before the first one is created', async () => {
  fs.exists.mockResolvedValue(false);
  fs.ls.mockRejectedValue(new Error('ENOENT'));

  expect(await listDatabaseNames()).toEqual([]);
});
