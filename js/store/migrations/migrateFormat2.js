// A migration spells out its keys and shapes, so that a later format cannot change what it writes.
import {chunk, mapValues, omit, orderBy} from 'es-toolkit';
import {createId} from '../../utilities/createId';

const BATCH_SIZE = 100;
const PARENT_ID_FIELDS = {lashSet: 'clientId', patchTest: 'clientId', photo: 'setId', savedMap: null};
const OBSOLETE_KEY_PATTERN =
  /^(client|clientIds|lastSetSummary|childIds|savedMapIds|recentValues|pending(Changes|RecordIds|Upload|UploadIds))(:|$)/;

async function writeEntries(jsonStorage, entries) {
  for (const batch of chunk(entries, BATCH_SIZE)) {
    await jsonStorage.writeValues(new Map(batch));
  }
}

/** @returns {Promise<Array<[string, *]>>} The `[id, row]` pairs at `keys`. */
async function readRows(jsonStorage, keys) {
  const rows = await jsonStorage.readValues(keys);
  return rows.flatMap((row, index) => (row ? [[keys[index].split(':')[1], row]] : []));
}

/** Reads a table in the order of its id index. */
async function readIndexedRows(jsonStorage, tableName, indexKey) {
  const [pageCount = 0] = await jsonStorage.readValues([indexKey]);
  const idPages = await jsonStorage.readValues(Array.from({length: pageCount}, (_, index) => `${indexKey}:${index}`));
  return readRows(
    jsonStorage,
    idPages.flat().map(id => `${tableName}:${id}`),
  );
}

/** Sets, patch tests, photos and saved maps keep their keys. They are read in batches, to list them by parent. */
async function readChildLists(jsonStorage, keys) {
  const childLists = {};
  for (const [entity, idField] of Object.entries(PARENT_ID_FIELDS)) {
    for (const batch of chunk(
      keys.filter(key => key.startsWith(`${entity}:`)),
      BATCH_SIZE,
    )) {
      for (const [id, record] of await readRows(jsonStorage, batch)) {
        const entry = {id, date: record.date, createdAt: record.createdAt, deletedAt: record.deletedAt ?? undefined};
        const childList = (childLists[`children:${idField ? record[idField] : 'account'}`] ??= {});
        (childList[entity] ??= []).push(entity === 'photo' ? record : entry);
      }
    }
  }
  return childLists;
}

/** @returns {Promise<Array<[string, true]>>} The clients whose latest live patch test is pending. */
async function readPendingPatchTests(jsonStorage, keys) {
  const rows = await readRows(
    jsonStorage,
    keys.filter(key => key.startsWith('patchTest:')),
  );
  const patchTests = rows.map(([, patchTest]) => patchTest).filter(patchTest => !patchTest.deletedAt);
  const oldestFirst = orderBy(patchTests, ['date', 'createdAt', 'id'], ['asc']);
  const resultsByClientId = new Map(oldestFirst.map(({clientId, result}) => [clientId, result]));
  return [...resultsByClientId].filter(([, result]) => result === 'pending').map(([clientId]) => [clientId, true]);
}

/** A delete of format 2 would take newer work from other devices. */
async function readChanges(jsonStorage) {
  const limitDelete = change =>
    change.op === 'delete' ? {...change, unmodifiedSince: change.payload.updatedAt} : change;
  const rows = await readIndexedRows(jsonStorage, 'pendingChanges', 'pendingRecordIds');
  return rows.map(([id, changes]) => [id, changes.map(limitDelete)]);
}

async function readUploads(jsonStorage) {
  const rows = await readIndexedRows(jsonStorage, 'pendingUpload', 'pendingUploadIds');
  const photos = await jsonStorage.readValues(rows.map(([id]) => `photo:${id}`));
  return rows.map(([id, {setId, ...upload}], index) => [
    id,
    {...upload, entity: 'photo', parentId: setId, createdAt: photos[index].createdAt},
  ]);
}

/**
 * The draft of a saved set gains `previousValues`, so that its save erases nothing that the user did not see. An edit of the
 * set may have arrived after the draft was started, so the texts and the map of an edited set count as unseen.
 */
async function convertDraft(jsonStorage, draft) {
  const [lashSet] = draft.lashSetId ? await jsonStorage.readValues([`lashSet:${draft.lashSetId}`]) : [];
  const isEdited = lashSet && lashSet.updatedAt !== lashSet.createdAt;
  const seenSet = isEdited ? omit(lashSet, ['products', 'notes', 'map']) : lashSet;
  const previousValues = seenSet && mapValues(draft.formValues, (_, fieldName) => seenSet[fieldName] ?? null);
  return {...draft, id: createId(), previousValues};
}

async function writeFormat3(jsonStorage, keys) {
  await writeEntries(jsonStorage, Object.entries(await readChildLists(jsonStorage, keys)));

  const pagesByTableName = {
    client: chunk(await readIndexedRows(jsonStorage, 'client', 'clientIds'), 20),
    summary: chunk(
      await readRows(
        jsonStorage,
        keys.filter(key => key.startsWith('lastSetSummary:')),
      ),
      20,
    ),
    pendingPatchTest: chunk(await readPendingPatchTests(jsonStorage, keys), 100),
    change: chunk(await readChanges(jsonStorage), 1),
    upload: chunk(await readUploads(jsonStorage), 20),
  };
  const pageCounts = {};
  for (const [tableName, pages] of Object.entries(pagesByTableName)) {
    await writeEntries(
      jsonStorage,
      pages.map((page, pageIndex) => [`${tableName}Page:${pageIndex}`, page]),
    );
    pageCounts[tableName] = pages.length;
  }

  const [metadata, draft] = await jsonStorage.readValues(['metadata', 'draft']);
  await writeEntries(
    jsonStorage,
    Object.entries({
      pageCounts,
      metadata: {...metadata, isFullPullDue: true},
      draft: draft && (await convertDraft(jsonStorage, draft)),
    }),
  );
}

/**
 * Format 2 to 3. `pageCounts` is written last of the new keys, and the old keys are removed only once it exists.
 *
 * @param {import('../engine/jsonStorage').JsonStorage} jsonStorage
 */
export async function migrateFormat2(jsonStorage) {
  const keys = await jsonStorage.readKeys();
  if (!keys.includes('pageCounts')) {
    await writeFormat3(jsonStorage, keys);
  }
  await writeEntries(
    jsonStorage,
    keys.filter(key => OBSOLETE_KEY_PATTERN.test(key)).map(key => [key, undefined]),
  );
}
