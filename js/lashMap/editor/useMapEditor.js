import isEqual from 'fast-deep-equal';
import {useState} from 'react';
import {usePlatform} from '../../context';
import {STROKE_COLORS} from '../../theme/lashMapColors';
import {isSameZone} from '../zones';
import {createEditHistory, recordEdit, undoEdit} from './editHistory';
import {addStroke, STROKE_WIDTHS} from './strokeEdits';
import {ZONE_IDS_IN_CANVAS_ORDER} from './zoneSelection';

/** @typedef {ReturnType<typeof useMapEditor>} MapEditor */

const DEFAULT_SELECTION = {zoneId: ZONE_IDS_IN_CANVAS_ORDER[0], scope: 'zone'};
const DEFAULT_STROKE_STYLE = {color: STROKE_COLORS.pink, width: STROKE_WIDTHS.medium};

/**
 * The state of the Map editor: the map with its undo history, the mode, the selection and the stroke style.
 *
 * @param {import('../zones').LashMap} initialMap
 * @param {string} lashSetType
 */
export function useMapEditor(initialMap, lashSetType) {
  const {haptics} = usePlatform();
  const [history, setHistory] = useState(() => createEditHistory(initialMap));
  const [mode, setMode] = useState('zones');
  const [selection, setSelection] = useState(DEFAULT_SELECTION);
  const [strokeStyle, setStrokeStyle] = useState(DEFAULT_STROKE_STYLE);

  function editMap(updateMap, options) {
    haptics.triggerSelection();
    setHistory(current => recordEdit(current, updateMap(current.map), options));
  }

  function commitStroke(stroke) {
    setHistory(current => recordEdit(current, addStroke(current.map, stroke)));
  }

  function undoLastEdit() {
    haptics.triggerSelection();
    setHistory(undoEdit);
  }

  function selectZone(zoneId) {
    if (!isSameZone(zoneId, selection.zoneId)) {
      haptics.triggerSelection();
      setSelection(current => ({...current, zoneId}));
    }
  }

  function selectScope(scope) {
    setSelection(current => ({...current, scope}));
  }

  return {
    map: history.map,
    isDirty: !isEqual(history.map, initialMap),
    canUndo: history.previousMaps.length > 0,
    lashSetType,
    mode,
    selection,
    strokeStyle,
    editMap,
    commitStroke,
    undoLastEdit,
    selectZone,
    selectScope,
    setMode,
    setStrokeStyle,
  };
}
