import {memo, useState} from 'react';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {useToast} from '../../../components/ToastProvider';
import {strings} from '../../../strings';
import {MAX_BAR_FONT_SCALE} from '../../../theme';
import {PRESET_KEYS} from '../../presets';
import {MyMapsSheet} from '../../savedMaps/MyMapsSheet';
import {getEditedMap} from '../editorState';
import {choosePreset, chooseSavedMap, listMissingStrokes} from '../mapEdits';

const PresetChips = memo(({selectedKey, applyEdit, onMyMapsVisibleChange}) => (
  <ChipRow isCentered>
    <Chip
      icon="bookmark-outline"
      label={strings.lashMap.savedMaps.title}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      onPress={() => onMyMapsVisibleChange(true)}
    />
    {PRESET_KEYS.map(presetKey => (
      <Chip
        key={presetKey}
        label={strings.lashMap.presetNames[presetKey]}
        isSelected={presetKey === selectedKey}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        onPress={() => applyEdit(state => choosePreset(state, presetKey))}
      />
    ))}
  </ChipRow>
));

/**
 * "My maps" and the presets, as one scrolling row of chips.
 *
 * @param {{editor: import('../useMapEditor').MapEditor}} props
 */
export function PresetRow({editor: {state, applyEdit}}) {
  const showToast = useToast();
  const [isMyMapsVisible, setIsMyMapsVisible] = useState(false);

  function selectSavedMap(savedMap, savedMaps) {
    const nextState = chooseSavedMap(state, savedMap, savedMaps);
    applyEdit(() => nextState);
    if (listMissingStrokes(nextState.map, savedMap.map.strokes).length > 0) {
      showToast(strings.lashMap.savedMaps.strokeLimit);
    }
  }

  return (
    <>
      <PresetChips selectedKey={state.map.presetKey} applyEdit={applyEdit} onMyMapsVisibleChange={setIsMyMapsVisible} />
      <MyMapsSheet
        isVisible={isMyMapsVisible}
        map={getEditedMap(state)}
        onSelect={selectSavedMap}
        onDismiss={() => setIsMyMapsVisible(false)}
      />
    </>
  );
}
