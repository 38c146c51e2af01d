import {mapValues} from 'es-toolkit';
import isEqual from 'fast-deep-equal';
import {shallow} from 'zustand/vanilla/shallow';

function reuseCollection(previousCollection, collection) {
  return shallow(previousCollection, collection) ? previousCollection : collection;
}

function reuseRecords(previousRecords = [], records) {
  const previousById = new Map(previousRecords.map(record => [record.id, record]));
  const reuseRecord = record => (isEqual(previousById.get(record.id), record) ? previousById.get(record.id) : record);
  return reuseCollection(previousRecords, records.map(reuseRecord));
}

/**
 * A read parses every record anew, which would render every memoized row again.
 *
 * @param {import('../Types').ClientRecords} previous
 * @param {import('../Types').ClientRecords} current
 * @returns {import('../Types').ClientRecords} Equal to `current`, with the objects of `previous` for all that is unchanged.
 */
export function reuseClientRecords(previous, {photosBySetId, ...recordLists}) {
  const photoEntries = [...photosBySetId].map(([id, photos]) => [
    id,
    reuseRecords(previous.photosBySetId.get(id), photos),
  ]);
  return reuseCollection(previous, {
    ...mapValues(recordLists, (records, name) => reuseRecords(previous[name], records)),
    photosBySetId: reuseCollection(previous.photosBySetId, new Map(photoEntries)),
  });
}
