function isPendingUpload(item) {
  return item.op === 'upload' && item.state === 'pending';
}

/**
 * Merges the pending uploads of each client into one item. A rejected upload stays separate, for its recovery action.
 *
 * @param {object[]} items The result of `useUnsyncedItems`.
 * @returns {object[]} The first item of each group, with the group's `count`.
 */
export function groupUnsyncedItems(items) {
  const groupsByKey = new Map();
  for (const item of items) {
    const key = isPendingUpload(item) ? `uploads:${item.clientId}` : item.recordId;
    const group = groupsByKey.get(key) ?? {...item, count: 0};
    groupsByKey.set(key, {...group, count: group.count + 1});
  }
  return [...groupsByKey.values()];
}
