/**
 * @template T
 * @param {T[]} items
 * @param {number} batchSize
 * @returns {T[][]} Consecutive slices of at most `batchSize` items.
 */
export function splitIntoBatches(items, batchSize) {
  const batches = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    batches.push(items.slice(startIndex, startIndex + batchSize));
  }
  return batches;
}
