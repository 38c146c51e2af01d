/**
 * @typedef {{photo: import('../../Types').Photo, lashSet: import('../../Types').LashSet, photoIndex: number}} Candidate
 *   `photoIndex` is within the set.
 */

/** @returns {Candidate[]} All photos of a client, oldest first. `lashSets` is newest first. */
export function listCandidates(lashSets, photosBySetId) {
  return [...lashSets]
    .reverse()
    .flatMap(lashSet => photosBySetId.get(lashSet.id).map((photo, photoIndex) => ({photo, lashSet, photoIndex})));
}

/**
 * Pairs a photo with the first photo of the previous set, or of the next set, or else with a neighbor in its own.
 *
 * @param {Candidate[]} candidates At least two.
 * @param {string} photoId When it is not a candidate, the newest photo is used.
 * @returns {[string, string]} Photo ids, the older one first.
 */
export function getDefaultPair(candidates, photoId) {
  const selected = candidates.find(({photo}) => photo.id === photoId) ?? candidates.at(-1);
  const selectedIndex = candidates.indexOf(selected);
  const earlier = candidates.slice(0, selectedIndex).reverse();
  const later = candidates.slice(selectedIndex + 1);
  const others = [...earlier, ...later];
  const other = others.find(({lashSet, photoIndex}) => lashSet !== selected.lashSet && photoIndex === 0) ?? others[0];
  const pair = earlier.includes(other) ? [other, selected] : [selected, other];
  return pair.map(({photo}) => photo.id);
}

/** Puts `photoId` at `paneIndex`. Choosing the other pane's photo swaps the two. */
export function replaceInPair(pair, paneIndex, photoId) {
  if (pair[1 - paneIndex] === photoId) {
    return [pair[1], pair[0]];
  }
  return pair.map((id, index) => (index === paneIndex ? photoId : id));
}
