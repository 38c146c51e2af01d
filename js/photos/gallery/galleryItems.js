import {chunk, groupBy, mapValues, sumBy} from 'es-toolkit';
import {compareNewestFirst} from '../../domain/ordering';
import {isRecordMatch} from '../../recordSearch/matchRecords';
import {readBatches} from '../../recordSearch/scanRecords';

/**
 * @typedef {object} GalleryItem One photo, with what the gallery shows of its set.
 * @property {Pick<import('../../Types').Photo, 'id' | 'url' | 'width' | 'height' | 'uploadState'>} photo
 * @property {Pick<import('../../Types').LashSet, 'id' | 'clientId' | 'date' | 'createdAt' | 'type' | 'styleName'>} lashSet
 * @property {boolean} hasPhotoConsent
 */

/** @typedef {Record<string, GalleryItem[]>} ItemsByDate A day's sets are in no order. */

/** The grid lays out this many photos, and as many more whenever it is scrolled to its end. */
export const PAGE_ITEM_COUNT = 500;

/** The items of every client stay in memory, so they leave out the maps and the notes. */
function createItems({id, clientId, date, createdAt, type, styleName}, photos, client) {
  const lashSet = {id, clientId, date, createdAt, type, styleName};
  return photos.map(photo => ({
    photo: {id: photo.id, url: photo.url, width: photo.width, height: photo.height, uploadState: photo.uploadState},
    lashSet,
    hasPhotoConsent: client?.hasPhotoConsent === true,
  }));
}

function addItems(itemsByDate, items) {
  const addedItemsByDate = groupBy(items, item => item.lashSet.date);
  const extendDay = (addedItems, date) => (itemsByDate[date] ?? []).concat(addedItems);
  return {...itemsByDate, ...mapValues(addedItemsByDate, extendDay)};
}

/**
 * @param {string | undefined} clientId Undefined for every client.
 * @param {RegExp[]} patterns What a set must match. It can be empty.
 * @returns {import('../../recordSearch/scanRecords').Scan<ItemsByDate>}
 */
export function createGalleryScan(clientId, patterns) {
  return async (store, entries, {signal, onProgress}) => {
    const scannedEntries = entries.filter(({client, summary}) => summary && (!clientId || client.id === clientId));
    let itemsByDate = {};
    await readBatches(store, scannedEntries, {signal, includesPhotos: true}, ({lashSets, photosBySetId}) => {
      const foundItems = lashSets
        .filter(lashSet => photosBySetId.get(lashSet.id).length > 0 && isRecordMatch('lashSet', lashSet, patterns))
        .flatMap(lashSet => createItems(lashSet, photosBySetId.get(lashSet.id), store.getClient(lashSet.clientId)));
      if (foundItems.length > 0) {
        itemsByDate = addItems(itemsByDate, foundItems);
        onProgress(itemsByDate);
      }
    });
    return itemsByDate;
  };
}

/**
 * @param {ItemsByDate} itemsByDate
 * @param {{type: string | null, isConsentRequired: boolean}} filters
 * @returns {ItemsByDate}
 */
export function filterItems(itemsByDate, {type, isConsentRequired}) {
  const isMatch = item => (!type || item.lashSet.type === type) && (!isConsentRequired || item.hasPhotoConsent);
  return mapValues(itemsByDate, items => items.filter(isMatch));
}

/** @param {ItemsByDate} itemsByDate */
export function countItems(itemsByDate) {
  return sumBy(Object.values(itemsByDate), items => items.length);
}

/**
 * @param {ItemsByDate} itemsByDate
 * @param {number} minCount Whole days are listed until they hold this many items.
 * @returns {GalleryItem[]} Newest set first, and a set's photos in their own order.
 */
export function listNewestItems(itemsByDate, minCount) {
  const dates = Object.keys(itemsByDate).sort();
  const items = [];
  while (dates.length > 0 && items.length < minCount) {
    const dayItems = [...itemsByDate[dates.pop()]];
    items.push(...dayItems.sort((first, second) => compareNewestFirst(first.lashSet, second.lashSet)));
  }
  return items;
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
