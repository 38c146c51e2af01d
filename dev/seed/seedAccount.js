import axios from 'axios';
import {chunk} from 'es-toolkit';
import {LIMITS} from '../../js/api/generated/constants';
import {createId} from '../../js/utilities/createId';
import {createDevIdToken} from '../createDevIdToken';
import {flattenSeedData} from './flattenSeedData';

async function pushRecords(httpClient, records) {
  for (const batch of chunk(records, LIMITS.syncPageItemCount)) {
    const changes = batch.map(({entity, id, fields}) => ({
      id: createId(),
      entity,
      entityId: id,
      op: 'upsert',
      payload: fields,
    }));
    const {data} = await httpClient.post('/sync', {changes});
    const rejectedResult = data.results.find(result => result.status === 'rejected');
    if (rejectedResult) {
      throw new Error(`The server rejected seed change ${rejectedResult.id}: ${rejectedResult.error.message}`);
    }
  }
}

/**
 * Fills a test account through the API. Does nothing when the account already has clients.
 *
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {string} options.email
 * @param {import('./flattenSeedData').SeedData} options.seedData
 * @param {(photoIndex: number) => Promise<unknown>} options.loadSamplePhoto Returns a file that `FormData` accepts.
 */
export async function seedAccount({apiUrl, email, seedData, loadSamplePhoto}) {
  const {data: session} = await axios.post(`${apiUrl}/auth/google`, {idToken: createDevIdToken(email)});
  const httpClient = axios.create({baseURL: apiUrl, headers: {Authorization: `Bearer ${session.sessionToken}`}});
  const {data: firstPage} = await httpClient.get('/sync');
  if (firstPage.clients.length > 0) {
    return;
  }

  if (seedData.isPro) {
    await httpClient.post('/billing/verify', {billingProvider: 'app_store', receipt: `dev:active:${createId()}`});
  }
  const {records, photos, formPhotos} = flattenSeedData(seedData);
  await pushRecords(httpClient, records);
  for (const {photoIndex, ...fields} of [...photos, ...formPhotos]) {
    const formData = new FormData();
    Object.entries(fields).forEach(([name, value]) => formData.append(name, String(value)));
    formData.append('file', await loadSamplePhoto(photoIndex));
    await httpClient.postForm('/photos', formData);
  }
}
