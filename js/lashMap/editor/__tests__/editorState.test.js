import {createMap, createZone, createZones} from '../../__tests__/fixtures';
import {createEditorState, getEditedMap, recordEdit, undoEdit} from '../editorState';
import {enterLength} from '../zoneEdits';
import {toggleLink} from '../zoneSelection';

const INITIAL_STATE = createEditorState(createMap({zones: createZones([10, 10])}), 'volume');
const INITIAL_HISTORY = {state: INITIAL_STATE, previousStates: []};
const EDITED_HISTORY = recordEdit(INITIAL_HISTORY, enterLength(INITIAL_STATE, 11));

test.each([
  ['classic', {}],
  ['hybrid', {fanSize: 3, classics: {thicknessMm: 0.15}}],
  ['volume', {fanSize: 4}],
  ['mega', {fanSize: 10}],
])('a new map of a %s set starts with %j', (lashSetType, expectedLayers) => {
  expect(createEditorState(null, lashSetType).map).toEqual(createMap(expectedLayers));
});

test('the stored map of a volume set stays one to one', () => {
  expect(getEditedMap(EDITED_HISTORY.state)).not.toHaveProperty('fanSize');
});

test('a new map that has only its default layers is not saved', () => {
  expect(getEditedMap(createEditorState(null, 'volume'))).toBeNull();
});

test.each([
  ['matching eyes open linked', createZones([10]), true],
  ['eyes that differ open unlinked', [createZone()], false],
])('%s', (_description, zones, expectedIsLinked) => {
  expect(createEditorState(createMap({zones}), 'classic').isLinked).toBe(expectedIsLinked);
});

test('undo reverts one edit, with its selection', () => {
  const history = recordEdit(EDITED_HISTORY, enterLength(EDITED_HISTORY.state, 12));
  expect(undoEdit(history).state).toBe(EDITED_HISTORY.state);
});

test('the repeats of a held button are undone together', () => {
  const history = recordEdit(EDITED_HISTORY, enterLength(EDITED_HISTORY.state, 12), {isRepeat: true});
  expect(undoEdit(history).state).toBe(INITIAL_STATE);
});

test('a change that leaves the map as it was is not recorded', () => {
  expect(recordEdit(INITIAL_HISTORY, toggleLink(INITIAL_STATE)).previousStates).toEqual([]);
});

test('undo without an edit keeps the state', () => {
  expect(undoEdit(INITIAL_HISTORY).state).toBe(INITIAL_STATE);
});
