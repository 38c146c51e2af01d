import {createMap, createZone, createZones} from '../../__tests__/fixtures';
import {listEyeZones} from '../../zones';
import {createEditorState} from '../editorState';
import {deleteLength, enterLength, stepZones} from '../zoneEdits';
import {selectZone, toggleAllZones, toggleLink} from '../zoneSelection';

const THREE_ZONES = [
  createZone({eye: 'R', index: 1, lengthMm: 8, curl: 'C', thicknessMm: 0.07}),
  createZone({eye: 'R', index: 2, lengthMm: 18, curl: 'J', thicknessMm: 0.2}),
  createZone({eye: 'L', index: 1, lengthMm: 11, curl: 'M', thicknessMm: 0.03}),
];

const BLANK_STATE = createEditorState(null, 'volume');
const FILLED_STATE = createEditorState(createMap({zones: createZones([8, 9, 10, 11, 12, 13, 14, 12])}), 'volume');

function getSteppedZones(zones, {zoneId = {eye: 'R', index: 1}, property = 'lengthMm', direction = 1, ...overrides}) {
  const state = {
    ...selectZone(createEditorState(createMap({zones}), 'classic'), zoneId),
    isLinked: false,
    ...overrides,
  };
  return stepZones(state, property, direction).map.zones;
}

function enterLengths(state, lengthsMm) {
  return lengthsMm.reduce(enterLength, state);
}

function joinValues({map}, eye, property = 'lengthMm') {
  return listEyeZones(map.zones, eye)
    .map(zone => zone?.[property] ?? '-')
    .join(' ');
}

describe('one zone', () => {
  test.each([
    ['lengthMm', 10, 1, 10.5],
    ['lengthMm', 10, -1, 9.5],
    ['curl', 'C', 1, 'CC'],
    ['curl', 'C', -1, 'B'],
    ['thicknessMm', 0.07, 1, 0.1],
    ['thicknessMm', 0.15, -1, 0.12],
  ])('%s %s stepped by %d is %s', (property, value, direction, expectedValue) => {
    expect(getSteppedZones([createZone({[property]: value})], {property, direction})[0][property]).toBe(expectedValue);
  });

  test.each([
    ['lengthMm', 18, 1],
    ['lengthMm', 6, -1],
    ['curl', 'M', 1],
    ['curl', 'J', -1],
    ['thicknessMm', 0.25, 1],
    ['thicknessMm', 0.03, -1],
  ])('%s stops at %s', (property, limit, direction) => {
    expect(getSteppedZones([createZone({[property]: limit})], {property, direction})[0][property]).toBe(limit);
  });

  test('a thickness that is not on sale steps to the next one that is', () => {
    expect(getSteppedZones([createZone({thicknessMm: 0.08})], {property: 'thicknessMm'})[0].thicknessMm).toBe(0.1);
  });
});

describe('scopes', () => {
  test('an unlinked step changes only the selected zone', () => {
    expect(getSteppedZones(THREE_ZONES, {}).map(zone => zone.lengthMm)).toEqual([8.5, 18, 11]);
  });

  test('a linked step moves the same zone of each eye from its own length', () => {
    expect(getSteppedZones(THREE_ZONES, {isLinked: true}).map(zone => zone.lengthMm)).toEqual([8.5, 18, 11.5]);
  });

  test('All moves each length within the range', () => {
    const lengths = getSteppedZones(THREE_ZONES, {isLinked: true, isAllZones: true}).map(zone => zone.lengthMm);
    expect(lengths.slice(0, 3)).toEqual([8.5, 18, 11.5]);
  });

  test.each([
    ['curl', 'CC'],
    ['thicknessMm', 0.1],
  ])('All gives all 16 zones the new %s of the selected zone', (property, expectedValue) => {
    const values = getSteppedZones(THREE_ZONES, {isLinked: true, isAllZones: true, property}).map(
      zone => zone[property],
    );
    expect(values).toEqual(Array(16).fill(expectedValue));
  });
});

describe('the first step on an empty zone', () => {
  test('fills it with 10 mm C and the thickness of the set type', () => {
    expect(getSteppedZones([], {lashSetType: 'mega'})).toEqual([
      {eye: 'R', index: 1, lengthMm: 10, curl: 'C', thicknessMm: 0.03},
    ]);
  });

  test('copies the nearest filled zone of its eye', () => {
    const zones = [
      createZone({index: 1, lengthMm: 7}),
      createZone({index: 7, lengthMm: 14, curl: 'D'}),
      createZone({eye: 'L', index: 5, lengthMm: 9}),
    ];
    const filledZone = getSteppedZones(zones, {zoneId: {eye: 'R', index: 5}}).at(-1);
    expect(filledZone).toEqual({eye: 'R', index: 5, lengthMm: 14, curl: 'D', thicknessMm: 0.07});
  });
});

describe('keys on a blank map', () => {
  test.each([
    [[11], '11 11 11 11 11 11 11 11'],
    [[9, 12], '9 9 9 9 12 12 12 12'],
    [[9, 10, 12, 13, 11], '9 9 10 12 12 13 11 11'],
    [[6, 7, 8, 9, 10, 11, 12, 13], '6 7 8 9 10 11 12 13'],
  ])('%j spreads over both eyes as %s', (lengthsMm, expectedLengths) => {
    const state = enterLengths(BLANK_STATE, lengthsMm);
    expect([joinValues(state, 'R'), joinValues(state, 'L')]).toEqual([expectedLengths, expectedLengths]);
  });

  test('a ninth length changes nothing', () => {
    const state = enterLengths(BLANK_STATE, [6, 7, 8, 9, 10, 11, 12, 13]);
    expect(enterLength(state, 14)).toBe(state);
  });

  test('delete removes the last length', () => {
    expect(joinValues(deleteLength(enterLengths(BLANK_STATE, [9, 12, 18])), 'L')).toBe('9 9 9 9 12 12 12 12');
  });

  test('a length step changes the last length by half a millimeter', () => {
    const state = stepZones(enterLengths(BLANK_STATE, [9, 12]), 'lengthMm', 1);
    expect(joinValues(state, 'L')).toBe('9 9 9 9 12.5 12.5 12.5 12.5');
  });

  test('a curl that is chosen before the lengths applies to them', () => {
    const state = enterLengths(stepZones(BLANK_STATE, 'curl', 1), [9, 12]);
    expect(joinValues(state, 'R', 'curl')).toBe('CC CC CC CC CC CC CC CC');
  });

  test('after a zone is selected, a curl applies to that zone alone', () => {
    const state = selectZone(enterLengths(BLANK_STATE, [9]), {eye: 'R', index: 2});
    expect(joinValues(stepZones(state, 'curl', 1), 'R', 'curl')).toBe('C CC C C C C C C');
  });

  test('unlinked eyes fill one eye', () => {
    expect(joinValues(enterLengths(toggleLink(BLANK_STATE), [9]), 'R')).toBe('- - - - - - - -');
  });
});

describe('keys on a filled map', () => {
  test('each sets the selected zone and moves outward', () => {
    expect(joinValues(enterLengths(FILLED_STATE, [6, 7]), 'R')).toBe('6 7 10 11 12 13 14 12');
  });

  test('the selection stays on the outer zone', () => {
    const state = selectZone(FILLED_STATE, {eye: 'R', index: 8});
    expect(joinValues(enterLengths(state, [6, 7]), 'R')).toBe('8 9 10 11 12 13 14 7');
  });

  test('with All, a key sets every zone', () => {
    expect(joinValues(enterLength(toggleAllZones(FILLED_STATE), 9), 'R')).toBe('9 9 9 9 9 9 9 9');
  });

  test('delete empties the selected zone and moves inward', () => {
    const state = selectZone(FILLED_STATE, {eye: 'R', index: 8});
    expect(joinValues(deleteLength(deleteLength(state)), 'R')).toBe('8 9 10 11 12 13 - -');
  });

  test('after every zone is deleted, keys spread again', () => {
    const state = deleteLength(toggleAllZones(FILLED_STATE));
    expect(joinValues(enterLengths(state, [9, 12]), 'R')).toBe('9 9 9 9 12 12 12 12');
  });
});
