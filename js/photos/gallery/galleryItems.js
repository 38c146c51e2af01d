import {chunk, groupBy} from 'es-toolkit';
import {compareNewestFirst} from '../../domain/ordering';
import {isRecordMatch} from '../../recordSearch/matchRecords';
import {readBatches} from '../../recordSearch/scanRecords';

/**
 * @typedef {object} GalleryItem One photo, with what the gallery shows of its set.
 * @property {Pick<import('../../Types').Photo, 'id' | 'url' | 'width' | 'height' | 'uploadState'>} photo
 * @property {Pick<import('../../Types').LashSet, 'id' | 'clientId' | 'date' | 'createdAt' | 'type' | 'styleName'>} lashSet
 * @property {boolean} hasPhotoConsent
 */

// Each report is sorted and laid out anew, so a scan reports only until it has filled the first screens.
const MAX_REPORTED_ITEM_COUNT = 1000;

/** The items of a whole book stay in memory, so they leave out the maps and the notes. */
function createItems({id, clientId, date, createdAt, type, styleName}, photos, client) {
  const lashSet = {id, clientId, date, createdAt, type, styleName};
  return photos.map(photo => ({
    photo: {id: photo.id, url: photo.url, width: photo.width, height: photo.height, uploadState: photo.uploadState},
    lashSet,
    hasPhotoConsent: client?.hasPhotoConsent === true,
  }));
}

/**
 * @param {string | undefined} clientId Undefined for every client.
 * @param {RegExp[]} patterns What a set must match. It can be empty.
 * @returns {import('../../recordSearch/scanRecords').Scan<GalleryItem[]>} The items are in no order.
 */
export function createGalleryScan(clientId, patterns) {
  return async (store, entries, {signal, onProgress}) => {
    const scannedEntries = entries.filter(({client, summary}) => summary && (!clientId || client.id === clientId));
    const items = [];
    await readBatches(store, scannedEntries, {signal, includesPhotos: true}, ({lashSets, photosBySetId}) => {
      const foundItems = lashSets
        .filter(lashSet => photosBySetId.get(lashSet.id).length > 0 && isRecordMatch('lashSet', lashSet, patterns))
        .flatMap(lashSet => createItems(lashSet, photosBySetId.get(lashSet.id), store.getClient(lashSet.clientId)));
      if (foundItems.length > 0 && items.length < MAX_REPORTED_ITEM_COUNT) {
        onProgress([...items, ...foundItems]);
      }
      items.push(...foundItems);
    });
    return items;
  };
}

/**
 * @param {GalleryItem[]} items
 * @returns {GalleryItem[]} Newest set first, and a set's photos in their own order.
 */
export function sortItems(items) {
  return [...items].sort((first, second) => compareNewestFirst(first.lashSet, second.lashSet));
}

/**
 * @param {GalleryItem[]} items
 * @param {{type: string | null, isConsentRequired: boolean}} filters
 */
export function filterItems(items, {type, isConsentRequired}) {
  return items.filter(item => (!type || item.lashSet.type === type) && (!isConsentRequired || item.hasPhotoConsent));
}

/**
 * @param {GalleryItem[]} items Newest first.
 * @param {number} columnCount
 * @returns {({key: string, month: string} | {key: string, items: GalleryItem[]})[]} Each month's heading, as YYYY-MM,
 *   followed by its rows of photos.
 */
export function listRows(items, columnCount) {
  return Object.entries(groupBy(items, item => item.lashSet.date.slice(0, 7))).flatMap(([month, monthItems]) => [
    {key: month, month},
    ...chunk(monthItems, columnCount).map((rowItems, rowIndex) => ({key: `${month}/${rowIndex}`, items: rowItems})),
  ]);
}
