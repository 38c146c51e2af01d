import {createFirstUseCheck, isFlagged, isRetestDue, listReactions} from '..';

const TODAY = '2027-01-10';

function createHistory({lashSets = [], patchTests = []}) {
  return {lashSets, patchTests};
}

test('superseded allergy details keep a client flagged', () => {
  expect(isFlagged({hasAllergy: false, supersededValues: [{field: 'allergyDetails', value: 'Latex'}]})).toBe(true);
});

test('superseded notes do not flag a client', () => {
  expect(isFlagged({hasAllergy: false, supersededValues: [{field: 'notes', value: 'Latex'}]})).toBe(false);
});

test('reactions in sets and patch tests are listed newest first, whatever passed later', () => {
  const history = createHistory({
    lashSets: [{id: 'set', date: '2026-06-01', reactionDetails: 'Swelling'}],
    patchTests: [
      {id: 'pass', date: '2026-12-01', result: 'passed'},
      {id: 'test', date: '2026-03-01', result: 'reacted'},
    ],
  });

  expect(listReactions(history).map(reaction => reaction.id)).toEqual(['set', 'test']);
});

describe('isRetestDue', () => {
  const OLD_PASS = {date: '2026-07-09', result: 'passed'};

  test.each([
    ['an old pass', {patchTests: [OLD_PASS]}, true],
    ['an old pass and a pending test', {patchTests: [{date: TODAY, result: 'pending'}, OLD_PASS]}, true],
    ['a pass six months ago', {patchTests: [{date: '2026-07-10', result: 'passed'}]}, false],
    ['an old pass and a recent set', {patchTests: [OLD_PASS], lashSets: [{date: '2026-12-01'}]}, false],
    ['no pass', {lashSets: [{date: '2025-01-01'}]}, false],
  ])('with %s', (_description, history, expectedResult) => {
    expect(isRetestDue(createHistory(history), TODAY)).toBe(expectedResult);
  });
});

describe('createFirstUseCheck', () => {
  const isFirstUse = createFirstUseCheck({
    lashSets: [{glue: 'Onyx 7'}],
    patchTests: [
      {result: 'passed', productName: 'London Lash Lady Bond'},
      {result: 'pending', productName: 'Clear Hold'},
    ],
  });

  test.each(['onyx7', 'Onyx 7 glue 5ml', 'Lady Bond', ''])('finds "%s" in the history', glue => {
    expect(isFirstUse(glue)).toBe(false);
  });

  test.each(['Onyx 8', 'Clear Hold', 'Lady Bond Clear'])('reports "%s" as new', glue => {
    expect(isFirstUse(glue)).toBe(true);
  });

  test('reports nothing for a client without a history', () => {
    expect(createFirstUseCheck(createHistory({}))('Onyx 7')).toBe(false);
  });
});
