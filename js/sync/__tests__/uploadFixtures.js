import {saveTestSet} from '../../../dev/testing/startTestDevice';

export const UPLOAD_ROUTE = 'POST /photos';
export const TEN_MINUTES_MS = 600000;

export async function savePhotos(device, photoCount = 1) {
  const client = await device.store.createRecord('client', {name: 'Mara Vint'});
  const lashSet = await saveTestSet(device, client.id, {photoCount});
  return device.store.readPhotos('photo', lashSet.id);
}

export async function readUploadState(device, photo) {
  return (await device.store.readRecord('photo', photo.id)).uploadState;
}

export function failUploads(device, count, status, code) {
  for (let index = 0; index < count; index += 1) {
    device.fakeApi.failNextRequest(UPLOAD_ROUTE, status, code);
  }
}

export const countUploadRequests = device => device.fakeApi.listRequests(UPLOAD_ROUTE).length;
export const countFiles = device => device.platform.photoFiles.listUris().length;
