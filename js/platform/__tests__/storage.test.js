import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createStorage} from '../storage';

jest.mock('@react-native-async-storage/async-storage', () => ({createAsyncStorage: jest.fn()}));

test('reads from the database with the given name', async () => {
  createAsyncStorage.mockImplementation(databaseName => ({getAllKeys: async () => [`key of ${databaseName}`]}));

  expect(await createStorage('account-1').getAllKeys()).toEqual(['key of account-1']);
});

test('rejects when a write fails', async () => {
  createAsyncStorage.mockReturnValue({setMany: jest.fn().mockRejectedValue(new Error('database or disk is full'))});

  await expect(createStorage('account-1').setMany({key: 'value'})).rejects.toThrow('database or disk is full');
});
