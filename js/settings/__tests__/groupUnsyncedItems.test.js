import {groupUnsyncedItems} from '../groupUnsyncedItems';

function createUpload(recordId, fields) {
  return {entity: 'photo', op: 'upload', state: 'pending', clientId: 'client-1', recordId, ...fields};
}

function getCounts(items) {
  return groupUnsyncedItems(items).map(group => group.recordIds.length);
}

test('pending uploads of one client form one group', () => {
  expect(getCounts([createUpload('photo-1'), createUpload('photo-2')])).toEqual([2]);
});

test('pending uploads of different clients stay separate', () => {
  expect(getCounts([createUpload('photo-1'), createUpload('photo-2', {clientId: 'client-2'})])).toEqual([1, 1]);
});

test('a rejected upload stays separate', () => {
  expect(getCounts([createUpload('photo-1'), createUpload('photo-2', {state: 'rejected'})])).toEqual([1, 1]);
});

test('a group has the error of its failing upload', () => {
  const [group] = groupUnsyncedItems([createUpload('photo-1'), createUpload('photo-2', {errorCode: 'server_error'})]);

  expect(group.errorCode).toBe('server_error');
});
