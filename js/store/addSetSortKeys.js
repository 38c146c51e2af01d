import {splitIntoBatches} from '../utilities/splitIntoBatches';

const LIST_BATCH_SIZE = 100;

// A migration spells out its keys and entries, so that a later format cannot change what it writes.
function formatSetKey(entry) {
  return `lashSet:${entry.split(' ').at(-1)}`;
}

function formatEntry({id, date, createdAt, deletedAt}) {
  return deletedAt ? id : `${date} ${createdAt} ${id}`;
}

/** Format 1 to 2: a live set's entry in its client's id list gains the set's date and creation time. */
export async function addSetSortKeys(jsonStorage) {
  const listKeys = (await jsonStorage.readKeys()).filter(key => key.startsWith('childIds:'));
  for (const batch of splitIntoBatches(listKeys, LIST_BATCH_SIZE)) {
    const clientLists = [...(await jsonStorage.readValues(batch))].filter(([, idList]) => idList?.lashSet);
    const lashSets = await jsonStorage.readValues(
      clientLists.flatMap(([, idList]) => idList.lashSet.map(formatSetKey)),
    );
    const migratedLists = clientLists.map(([key, idList]) => [
      key,
      {...idList, lashSet: idList.lashSet.map(entry => formatEntry(lashSets.get(formatSetKey(entry))))},
    ]);
    await jsonStorage.writeValues(new Map(migratedLists));
  }
}
