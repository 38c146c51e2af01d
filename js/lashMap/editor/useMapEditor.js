import {useCallback, useState} from 'react';
import {usePlatform} from '../../context';
import {areMapsEqual} from '../compareMaps';
import {createEditorState, recordEdit, undoEdit} from './editorState';

/**
 * @callback ApplyEdit
 * @param {(state: import('./editorState').EditorState) => import('./editorState').EditorState} updateState
 * @param {{isRepeat?: boolean}} [options]
 */

/** @typedef {ReturnType<typeof useMapEditor>} MapEditor */

/**
 * The state of the Map editor with its undo history. The functions keep their identity, so that a memoized control
 * does not render for an edit that it does not show.
 *
 * @param {import('../zones').LashMap | null} initialMap
 * @param {string} lashSetType
 */
export function useMapEditor(initialMap, lashSetType) {
  const {haptics} = usePlatform();
  const [history, setHistory] = useState(() => ({
    state: createEditorState(initialMap, lashSetType),
    previousStates: [],
  }));

  /** @type {ApplyEdit} */
  const applyEdit = useCallback(
    (updateState, options) => {
      haptics.triggerSelection();
      setHistory(current => recordEdit(current, updateState(current.state), options));
    },
    [haptics],
  );

  const undoLastEdit = useCallback(() => {
    haptics.triggerSelection();
    setHistory(undoEdit);
  }, [haptics]);

  const {state, previousStates} = history;
  const canUndo = previousStates.length > 0;
  return {state, canUndo, isDirty: canUndo && !areMapsEqual(state.map, previousStates[0].map), applyEdit, undoLastEdit};
}
