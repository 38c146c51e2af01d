import {createMap, createZone} from '../../__tests__/fixtures';
import {createEditHistory, recordEdit, undoEdit} from '../editHistory';

function createMapWithLength(lengthMm) {
  return createMap({zones: [createZone({lengthMm})]});
}

const INITIAL_HISTORY = createEditHistory(createMapWithLength(10));
const EDITED_HISTORY = recordEdit(INITIAL_HISTORY, createMapWithLength(11));

test('undo reverts one edit', () => {
  const history = recordEdit(EDITED_HISTORY, createMapWithLength(12));
  expect(undoEdit(history).map).toEqual(createMapWithLength(11));
});

test('the repeats of a held button are undone together', () => {
  const history = recordEdit(EDITED_HISTORY, createMapWithLength(12), {isRepeat: true});
  expect(undoEdit(history).map).toEqual(createMapWithLength(10));
});

test('an edit that changes nothing is not recorded', () => {
  expect(recordEdit(INITIAL_HISTORY, createMapWithLength(10)).previousMaps).toEqual([]);
});

test('undo without an edit keeps the map', () => {
  expect(undoEdit(INITIAL_HISTORY).map).toEqual(createMapWithLength(10));
});
