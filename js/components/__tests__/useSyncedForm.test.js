import {act, renderHook} from '@testing-library/react-native';
import {useSyncedForm} from '../useSyncedForm';

function toFormValues({notes, map}) {
  return {notes: notes ?? '', map: map ?? null};
}

function renderForm(initialRecord, restoredChanges) {
  const {result, rerender} = renderHook(record => useSyncedForm({record, toFormValues, restoredChanges}), {
    initialProps: initialRecord,
  });
  const typeNotes = text => act(() => result.current.form.setValue('notes', text));
  return {result, syncRecord: rerender, typeNotes};
}

test('an untouched field follows the record', () => {
  const {result, syncRecord} = renderForm({map: {zones: [1], strokes: [2]}});

  syncRecord({notes: 'Swims', map: {zones: []}});

  expect(result.current.form.getValues()).toEqual({notes: 'Swims', map: {zones: []}});
  expect(result.current.isDirty).toBe(false);
});

test('a changed field keeps its text and the value that it replaced', () => {
  const {result, syncRecord, typeNotes} = renderForm({notes: 'Swims'});
  typeNotes('Swims daily');

  syncRecord({notes: 'Runs'});

  expect(result.current.getChanges()).toEqual({
    changedValues: {notes: 'Swims daily'},
    previousValues: {notes: 'Swims'},
  });
});

test('a field that is changed after a sync replaces the synced value', () => {
  const {result, syncRecord, typeNotes} = renderForm({notes: 'Swims'});
  syncRecord({notes: 'Runs'});

  typeNotes('Runs daily');

  expect(result.current.getChanges().previousValues).toEqual({notes: 'Runs'});
});

test('the previous value of an empty field is null', () => {
  const {result, typeNotes} = renderForm({});

  typeNotes('Swims');

  expect(result.current.getChanges().previousValues).toEqual({notes: null});
});

test('a change that the record already has is no longer one', () => {
  const {result, syncRecord, typeNotes} = renderForm({});
  typeNotes('Swims');

  syncRecord({notes: 'Swims'});

  expect(result.current.getChanges().changedValues).toEqual({});
});

test('restored changes outlive a record that changed meanwhile', () => {
  const restoredChanges = {changedValues: {notes: 'Swims daily'}, previousValues: {notes: 'Swims'}};

  const {result} = renderForm({notes: 'Runs'}, restoredChanges);

  expect(result.current.getChanges()).toEqual(restoredChanges);
  expect(result.current.isDirty).toBe(true);
});
