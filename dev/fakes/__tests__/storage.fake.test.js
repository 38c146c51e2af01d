import {createFakeStorage} from '../storage.fake';

test('a call with 1,000 keys is refused', async () => {
  const keys = Array.from({length: 1000}, (_, index) => `key${index}`);

  await expect(createFakeStorage().createStorage('account').getMany(keys)).rejects.toThrow('limit of 999');
});

test('a write with one value over 2 MB stores none of its values', async () => {
  const fakeStorage = createFakeStorage();

  const write = fakeStorage.createStorage('account').setMany({small: 'a', large: '€'.repeat(700000)});

  await expect(write).rejects.toThrow('the value of large exceeds');
  expect(fakeStorage.getEntries()).toEqual({});
});
