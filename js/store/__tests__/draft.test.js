import {saveTestSet, startOfflineTestDevice} from '../../../dev/testing/startTestDevice';

const SET_FIELDS = {date: '2027-01-03', type: 'classic'};

let device;
let draft;

beforeEach(async () => {
  device = await startOfflineTestDevice();
  const client = await device.store.createRecord('client', {name: 'Mara Vint'});
  const {id} = await device.store.saveDraftValues({clientId: client.id, lashSetId: null, formValues: {notes: 'Wispy'}});
  await device.store.addDraftPhoto(id, device.createPhotoFile());
  draft = device.store.getDraft();
});

test('a draft survives a restart', async () => {
  await device.restartApp();

  expect(device.store.getDraft()).toEqual(draft);
});

test('saving its set clears the draft', async () => {
  await device.store.saveLashSet({...draft, fields: SET_FIELDS});

  expect(device.storage.getEntries().draft).toBe('null');
});

test('saving its set takes one write', async () => {
  const methods = [];
  device.storage.interceptCalls(({method}) => methods.push(method));

  await device.store.saveLashSet({...draft, fields: SET_FIELDS});

  expect(methods.filter(method => method !== 'getMany')).toEqual(['setMany']);
});

test('a failed save keeps the draft', async () => {
  device.storage.failNextWrite();

  await expect(device.store.saveLashSet({...draft, fields: SET_FIELDS})).rejects.toMatchObject({
    code: 'storage_failed',
  });

  expect(device.store.getDraft()).toEqual(draft);
});

test('saving another client’s set keeps the draft', async () => {
  const otherClient = await device.store.createRecord('client', {name: 'Noor Haddad'});

  await saveTestSet(device, otherClient.id);

  expect(device.store.getDraft()).toEqual(draft);
});

test('discarding the draft deletes its photo files', async () => {
  await device.store.discardDraft();

  expect(device.platform.photoFiles.listUris()).toEqual([]);
});

test('new form values keep the photos', async () => {
  await device.store.saveDraftValues({...draft, formValues: {notes: 'Soft'}});

  expect(device.store.getDraft()).toEqual({...draft, formValues: {notes: 'Soft'}});
});

test('a map joins the other form values', async () => {
  await device.store.saveDraftMap({zones: [], strokes: []});

  expect(device.store.getDraft().formValues).toEqual({notes: 'Wispy', map: {zones: [], strokes: []}});
});

test('removing an added photo deletes its file', async () => {
  await device.store.removeDraftPhoto(draft.addedPhotos[0].id);

  expect(device.store.getDraft()).toMatchObject({addedPhotos: [], removedPhotoIds: []});
  expect(device.platform.photoFiles.listUris()).toEqual([]);
});

test('removing a saved photo only marks it', async () => {
  await device.store.removeDraftPhoto('saved-photo-id');

  expect(device.store.getDraft().removedPhotoIds).toEqual(['saved-photo-id']);
});

test('deleting its client discards the draft', async () => {
  await device.store.deleteRecord('client', draft.clientId);

  expect(device.store.getDraft()).toBeNull();
});

test('a deleted client gets no new draft', async () => {
  await device.store.deleteRecord('client', draft.clientId);

  await expect(device.store.saveDraftValues(draft)).rejects.toMatchObject({code: 'record_not_found'});
});

test('a deleted set gets no new draft', async () => {
  const lashSet = await saveTestSet(device, draft.clientId);
  await device.store.deleteRecord('lashSet', lashSet.id);

  const update = device.store.saveDraftValues({...draft, lashSetId: lashSet.id});

  await expect(update).rejects.toMatchObject({code: 'record_not_found'});
});
