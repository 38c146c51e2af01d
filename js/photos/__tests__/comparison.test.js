import {getDefaultPair, listCandidates, replaceInPair} from '../compare/comparison';

/** Each argument lists the photo ids of one set, newest set first. */
function createCandidates(...photoIdLists) {
  const lashSets = photoIdLists.map((_, id) => ({id}));
  const photosBySetId = new Map(photoIdLists.map((photoIds, setId) => [setId, photoIds.map(id => ({id}))]));
  return listCandidates(lashSets, photosBySetId);
}

const CANDIDATES = createCandidates(['may1', 'may2'], [], ['march1', 'march2'], ['january1']);

test('lists photos oldest first', () => {
  expect(CANDIDATES.map(({photo}) => photo.id)).toEqual(['january1', 'march1', 'march2', 'may1', 'may2']);
});

test('pairs a photo with the first photo of the previous set that has one', () => {
  expect(getDefaultPair(CANDIDATES, 'may2')).toEqual(['march1', 'may2']);
});

test('pairs a photo of the oldest set with the next set', () => {
  expect(getDefaultPair(CANDIDATES, 'january1')).toEqual(['january1', 'march1']);
});

test('pairs neighbors when only one set has photos', () => {
  expect(getDefaultPair(createCandidates(['before', 'after']), 'after')).toEqual(['before', 'after']);
});

test('uses the newest photo instead of a deleted one', () => {
  expect(getDefaultPair(CANDIDATES, 'deleted')).toEqual(['march1', 'may2']);
});

test('replaces the photo of one pane', () => {
  expect(replaceInPair(['march1', 'may2'], 1, 'may1')).toEqual(['march1', 'may1']);
});

test("choosing the other pane's photo swaps the panes", () => {
  expect(replaceInPair(['march1', 'may2'], 0, 'may2')).toEqual(['may2', 'march1']);
});
