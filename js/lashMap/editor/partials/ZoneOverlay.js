import {memo} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {strings} from '../../../strings';
import {MIN_TOUCH_SIZE, RADII} from '../../../theme';
import {CELL_WIDTH, getCellLeft} from '../../geometry/canvas';
import {getLabelCenter} from '../../geometry/labelShapes';
import {describeZone, listZoneIds} from '../../zones';
import {findNearestZoneId, isZoneSelected, selectZone} from '../zoneSelection';
import {TouchSurface} from './TouchSurface';

const ZoneButton = memo(({eye, index, width, label, isSelected, applyEdit}) => {
  const {x, y} = getLabelCenter({eye, index});
  const scale = width / CELL_WIDTH;
  const position = {left: (x - getCellLeft(eye)) * scale - MIN_TOUCH_SIZE / 2, top: y * scale - MIN_TOUCH_SIZE / 2};
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => applyEdit(state => selectZone(state, {eye, index}))}
      style={[styles.button, position]}
    />
  );
});

/**
 * A tap or a slide selects the nearest zone. The radio buttons under the surface serve screen readers and keyboards.
 *
 * @param {{editor: import('../useMapEditor').MapEditor, eye: import('../../zones').Eye, width: number}} props
 */
export function ZoneOverlay({editor: {state, applyEdit}, eye, width}) {
  function selectNearestZone(canvasPoint) {
    const zoneId = findNearestZoneId(canvasPoint, eye);
    if (!isZoneSelected(state, zoneId)) {
      applyEdit(current => selectZone(current, zoneId));
    }
  }

  return (
    <>
      <View role="radiogroup" aria-label={strings.lashMap.eyeNames[eye]} style={StyleSheet.absoluteFill}>
        {listZoneIds([eye]).map(zoneId => (
          <ZoneButton
            key={zoneId.index}
            {...zoneId}
            width={width}
            label={describeZone(state.map.zones, zoneId)}
            isSelected={isZoneSelected(state, zoneId)}
            applyEdit={applyEdit}
          />
        ))}
      </View>
      <TouchSurface eye={eye} width={width} onStart={selectNearestZone} onMove={selectNearestZone} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {position: 'absolute', width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: RADII.pill},
});
