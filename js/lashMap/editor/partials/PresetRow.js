import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {useToast} from '../../../components/ToastProvider';
import {useSavedMaps} from '../../../context';
import {strings} from '../../../strings';
import {applyPreset, PRESET_KEYS} from '../../presets';
import {SavedMapChip} from '../../savedMaps/SavedMapChip';
import {SaveMapButton} from '../../savedMaps/SaveMapButton';
import {applySavedMap, isSavedMapApplied, listMissingStrokes} from '../applySavedMap';

/**
 * The presets, the saved maps and "Save map", as one scrolling row of chips.
 *
 * @param {{editor: import('../useMapEditor').MapEditor}} props
 */
export function PresetRow({editor}) {
  const savedMaps = useSavedMaps();
  const showToast = useToast();
  const {map, lashSetType} = editor;

  function selectSavedMap(savedMap) {
    const editedMap = applySavedMap(map, savedMap);
    editor.editMap(() => editedMap);
    if (listMissingStrokes(editedMap, savedMap).length > 0) {
      showToast(strings.lashMap.savedMaps.strokeLimit);
    }
  }

  return (
    <ChipRow>
      {PRESET_KEYS.map(presetKey => (
        <Chip
          key={presetKey}
          label={strings.lashMap.presetNames[presetKey]}
          isSelected={map.presetKey === presetKey}
          onPress={() => editor.editMap(currentMap => applyPreset(currentMap, presetKey, lashSetType))}
        />
      ))}
      {savedMaps.map(savedMap => (
        <SavedMapChip
          key={savedMap.id}
          savedMap={savedMap}
          savedMaps={savedMaps}
          isSelected={isSavedMapApplied(map, savedMap)}
          onPress={() => selectSavedMap(savedMap)}
        />
      ))}
      <SaveMapButton map={map} savedMaps={savedMaps} />
    </ChipRow>
  );
}
