import {advanceTime, startTestDevice} from '../../../dev/testing/startTestDevice';

let device;
let clientId;

beforeEach(async () => {
  device = await startTestDevice();
  const fields = {name: 'Mara Vint', notes: 'First note', hasAllergy: true, allergyDetails: 'Latex'};
  ({id: clientId} = device.fakeApi.putRecord('client', fields));
  await advanceTime(1000);
  await device.setOnline(false);
});

function getClient() {
  return device.store.getClient(clientId);
}

function editClient(fields, previousValues) {
  return device.store.updateRecord('client', clientId, fields, previousValues);
}

async function pullOtherDevicesEdit(fields) {
  device.fakeApi.putRecord('client', {id: clientId, ...fields});
  await device.setOnline(true);
  await device.setOnline(false);
}

test('a change carries the stored value of each field, and null for an absent one', async () => {
  await editClient({notes: 'Second note', phone: '07700 900142'});

  expect(device.store.getPendingChanges()[0].previousValues).toEqual({notes: 'First note', phone: null});
});

test('an edit stamps only the fields that it changes', async () => {
  await editClient({allergyDetails: 'Tape'});

  expect(getClient().fieldUpdatedAt).toEqual({allergyDetails: '2027-01-10T10:00:01.000Z'});
});

describe('when a form replaces notes that it never showed', () => {
  let valueId;

  beforeEach(async () => {
    await pullOtherDevicesEdit({notes: 'From B'});
    await editClient({notes: 'From A'}, {notes: 'First note'});
    await device.setOnline(true);
    await device.setOnline(false);
    valueId = getClient().supersededValues[0].id;
  });

  test('they come back as a superseded value', () => {
    expect(getClient()).toMatchObject({notes: 'From A', supersededValues: [{field: 'notes', value: 'From B'}]});
  });

  test('a review hides the value at once', async () => {
    await device.store.reviewSupersededValue('client', clientId, valueId);

    expect(getClient().supersededValues).toEqual([]);
  });

  test('a review reaches the server with the chosen text', async () => {
    await device.store.reviewSupersededValue('client', clientId, valueId, {notes: 'From A\nFrom B'});

    await device.setOnline(true);

    expect(device.fakeApi.listRecords('client')).toMatchObject([
      {notes: 'From A\nFrom B', supersededValues: undefined},
    ]);
  });

  test('a pull does not bring back a value whose review is queued', async () => {
    device.fakeApi.rejectChanges(() => 'free_limit_exceeded');
    await device.store.reviewSupersededValue('client', clientId, valueId);

    await pullOtherDevicesEdit({phone: '07700 900142'});

    expect(getClient()).toMatchObject({phone: '07700 900142', supersededValues: []});
  });

  test('a review is not blocked by a change that the server holds back for it', async () => {
    device.fakeApi.rejectChanges(change => !change.reviewedValueIds?.length && 'review_required');
    await editClient({notes: 'Third note'});
    await device.setOnline(true);

    await device.store.reviewSupersededValue('client', clientId, valueId);
    await advanceTime();

    expect(device.fakeApi.listRecords('client')).toMatchObject([{notes: 'Third note', supersededValues: undefined}]);
  });
});

test('a correction carries what the rejected edit saw', async () => {
  device.fakeApi.rejectChanges(() => 'validation_failed');
  await editClient({notes: 'Invalid note'});
  await device.setOnline(true);
  await device.setOnline(false);

  await editClient({notes: 'Valid note'});

  expect(device.store.getPendingChanges()).toMatchObject([
    {payload: {notes: 'Valid note'}, previousValues: {notes: 'First note'}},
  ]);
});

test('a correction keeps a blocked text that a stale form replaced', async () => {
  device.fakeApi.rejectChanges(change => change.payload.name === 'Invalid' && 'validation_failed');
  await editClient({name: 'Invalid'});
  await editClient({notes: 'Second note'});
  await editClient({notes: 'From a stale form'}, {notes: 'First note'});
  await device.setOnline(true);

  await editClient({name: 'Mara Ross'});
  await advanceTime();

  expect(getClient()).toMatchObject({
    name: 'Mara Ross',
    notes: 'From a stale form',
    supersededValues: [{value: 'Second note'}],
  });
});

test('a correction during a push loses none of the edits that it merges', async () => {
  device.fakeApi.rejectChanges(change => change.payload.name === 'Invalid' && 'validation_failed');
  await editClient({name: 'Invalid', notes: 'Second note'});
  await editClient({phone: '07700 900142'});
  await device.setOnline(true);
  const deliverResponse = device.delayNextResponse('POST /sync');
  device.account.syncEngine.requestSync();
  await advanceTime();

  await editClient({name: 'Mara Ross', notes: 'From a stale form'}, {notes: 'First note'});
  await deliverResponse();

  expect(getClient().supersededValues).toMatchObject([{value: 'Second note'}]);
});

describe('before the server has answered', () => {
  test('the flag goes off for a user who saw the current details', async () => {
    await editClient({hasAllergy: false});

    expect(getClient().hasAllergy).toBe(false);
  });

  test('the flag and new details stay for a user who saw older ones', async () => {
    await pullOtherDevicesEdit({allergyDetails: 'Latex, gel pads'});

    await editClient({hasAllergy: false}, {hasAllergy: true, allergyDetails: 'Latex'});

    expect(getClient()).toMatchObject({hasAllergy: true, allergyDetails: 'Latex, gel pads'});
  });

  test('allergy details that a form never showed stay as a superseded value', async () => {
    await pullOtherDevicesEdit({allergyDetails: 'Gel pads'});

    await editClient({allergyDetails: 'Tape'}, {allergyDetails: 'Latex'});

    expect(getClient()).toMatchObject({allergyDetails: 'Tape', supersededValues: [{value: 'Gel pads'}]});
  });

  test('the flag stays on while allergy details await review', async () => {
    await pullOtherDevicesEdit({supersededValues: [{id: 'value', field: 'allergyDetails', value: 'Gel pads'}]});

    await editClient({hasAllergy: false});

    expect(getClient().hasAllergy).toBe(true);
  });

  test('a pulled allergy shows through a blocked edit that clears the flag', async () => {
    device.fakeApi.rejectChanges(() => 'validation_failed');
    await editClient({hasAllergy: false, allergyDetails: null});

    await pullOtherDevicesEdit({allergyDetails: 'Cyanoacrylate'});

    expect(getClient()).toMatchObject({hasAllergy: true, supersededValues: [{value: 'Cyanoacrylate'}]});
  });
});
