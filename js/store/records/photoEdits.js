import {ENTITIES} from '../../domain/entities';
import {enqueueUploads} from '../queues/uploadQueue';
import {StoreError} from '../StoreError';
import {readChildren, readLiveChildren, requireLiveRecord} from './recordReads';

export async function requirePhotoRoom(transaction, entity, parentId, addedCount) {
  const photoCount = (await readLiveChildren(transaction, entity, [parentId])).length;
  if (photoCount + addedCount > ENTITIES[entity].maxCountPerParent) {
    throw new StoreError('photo_limit_exceeded', `parent ${parentId} has ${photoCount} photos`);
  }
}

/** Creates a record for each of `photoFiles`, after the parent's other photos, and queues its upload. */
export async function createPhotos(transaction, {entity, parentId, photoFiles, now}) {
  const storedPhotos = await readChildren(transaction, entity, [parentId]);
  const firstPosition = Math.max(-1, ...storedPhotos.map(photo => photo.position)) + 1;
  const photos = photoFiles
    .filter(({id}) => !storedPhotos.some(photo => photo.id === id))
    .map(({id, fileName, width, height}, index) => ({
      id,
      [ENTITIES[entity].parent.idField]: parentId,
      position: firstPosition + index,
      width,
      height,
      fileName,
      createdAt: new Date(now).toISOString(),
    }));
  await enqueueUploads(transaction, entity, photos);
}

/** Adds photos to a saved set, or form photos to a client: all of `photoFiles` or none. */
export async function addPhotos(transaction, edit) {
  const {entity, parentId, photoFiles} = edit;
  await requireLiveRecord(transaction, ENTITIES[entity].parent.entity, parentId);
  await requirePhotoRoom(transaction, entity, parentId, photoFiles.length);
  await createPhotos(transaction, edit);
}
