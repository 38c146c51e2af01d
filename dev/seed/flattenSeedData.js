import {createId} from '../../js/utilities/createId';
import {getDateDaysAgo} from './getDateDaysAgo';

/**
 * @typedef {object} SeedData
 * @property {boolean} [isPro]
 * @property {object[]} [clients] Client fields, with optional `lashSets` and `patchTests`. A set may list the
 *   `photoIndexes` of its sample photos, 0 to 7, and a client its `formPhotoIndexes`, 8 and 9. Ids are optional, dates
 *   default to today, and a set's type to classic.
 * @property {object[]} [savedMaps]
 */

function createPhotos(photoIndexes, parentFields) {
  return photoIndexes.map((photoIndex, position) => ({id: createId(), ...parentFields, position, photoIndex}));
}

/**
 * @param {SeedData} seedData
 * @returns {{records: {entity: string, id: string, fields: object}[], photos: object[], formPhotos: object[]}}
 *   Parents before their children.
 */
export function flattenSeedData({clients = [], savedMaps = []}) {
  const timestamp = new Date().toISOString();
  const records = [];
  const photos = [];
  const formPhotos = [];

  function addRecord(entity, {id = createId(), ...fields}) {
    records.push({entity, id, fields: {createdAt: timestamp, updatedAt: timestamp, ...fields}});
    return id;
  }

  for (const {lashSets = [], patchTests = [], formPhotoIndexes = [], ...clientFields} of clients) {
    const clientId = addRecord('client', clientFields);
    formPhotos.push(...createPhotos(formPhotoIndexes, {clientId}));
    const childFields = {clientId, date: getDateDaysAgo(0)};
    for (const {photoIndexes = [], ...setFields} of lashSets) {
      const setId = addRecord('lashSet', {...childFields, type: 'classic', ...setFields});
      photos.push(...createPhotos(photoIndexes, {setId}));
    }
    patchTests.forEach(fields => addRecord('patchTest', {...childFields, ...fields}));
  }
  savedMaps.forEach(fields => addRecord('savedMap', fields));
  return {records, photos, formPhotos};
}
