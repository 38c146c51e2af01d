import {describeRejection} from '../describeRejection';

test.each([
  ['savedMap', 'upsert', 'record_limit_exceeded', 'Over the limit of 200 saved maps. Delete one to make room.'],
  ['patchTest', 'upsert', 'record_limit_exceeded', 'This client has 200 patch tests already. Delete one to make room.'],
  ['formPhoto', 'upsert', 'photo_limit_exceeded', 'This client has 12 forms already. Delete one to make room.'],
  [
    'formPhoto',
    'restore',
    'record_not_found',
    'Waiting for the device that took it. If that one is gone, delete the form.',
  ],
  ['lashSet', 'upsert', 'free_limit_exceeded', 'Over the free limit of 10 sets'],
  ['client', 'upsert', 'review_required', 'Review what was also written on another device first'],
  ['photo', 'upload', 'internal_error', 'The server isn’t taking photos right now. Still saved on this phone.'],
  ['client', 'upsert', 'code_of_a_newer_release', 'Couldn’t back up'],
])('explains the %s %s that failed with %s', (entity, op, errorCode, expectedReason) => {
  expect(describeRejection({entity, op, errorCode}).reason).toBe(expectedReason);
});

test('a set that needs a review opens its detail screen', () => {
  const item = {entity: 'lashSet', op: 'upsert', errorCode: 'review_required', recordId: 'set-1', clientId: 'client-1'};

  expect(describeRejection(item).recoveryAction).toEqual({
    label: 'Review',
    routeName: 'SetDetail',
    params: {clientId: 'client-1', lashSetId: 'set-1'},
  });
});
