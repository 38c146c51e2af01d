import {Pressable, StyleSheet, View} from 'react-native';
import {strings} from '../../../strings';
import {MIN_TOUCH_SIZE, RADII} from '../../../theme';
import {CELL_WIDTH, getCellLeft} from '../../geometry/canvas';
import {getLabelCenter} from '../../geometry/labelShapes';
import {describeZone, isSameZone} from '../../zones';
import {findNearestZoneId, ZONE_IDS_IN_CANVAS_ORDER} from '../zoneSelection';
import {TouchSurface} from './TouchSurface';

function getButtonPosition(zoneId, width) {
  const {x, y} = getLabelCenter(zoneId);
  const scale = width / CELL_WIDTH;
  return {left: (x - getCellLeft(zoneId.eye)) * scale - MIN_TOUCH_SIZE / 2, top: y * scale - MIN_TOUCH_SIZE / 2};
}

/**
 * A tap or a slide selects the nearest zone. The radio buttons under the surface serve screen readers and keyboards.
 *
 * @param {{editor: import('../useMapEditor').MapEditor, eye: import('../../zones').Eye, width: number}} props
 */
export function ZoneOverlay({editor, eye, width}) {
  function selectNearestZone(canvasPoint) {
    editor.selectZone(findNearestZoneId(canvasPoint, eye));
  }

  return (
    <>
      <View role="radiogroup" aria-label={strings.lashMap.eyeNames[eye]} style={StyleSheet.absoluteFill}>
        {ZONE_IDS_IN_CANVAS_ORDER.filter(zoneId => zoneId.eye === eye).map(zoneId => (
          <Pressable
            key={zoneId.index}
            role="radio"
            aria-label={describeZone(editor.map.zones, zoneId)}
            aria-checked={isSameZone(zoneId, editor.selection.zoneId)}
            onPress={() => editor.selectZone(zoneId)}
            style={[styles.button, getButtonPosition(zoneId, width)]}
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
