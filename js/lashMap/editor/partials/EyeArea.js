import {memo, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {strings} from '../../../strings';
import {MIN_TOUCH_SIZE} from '../../../theme';
import {CELL_ASPECT_RATIO} from '../../geometry/canvas';
import {TraysCard} from '../../TraysCard';
import {EYES} from '../../zones';
import {computeEyeLayout, EYE_GAP} from '../computeEyeLayout';
import {selectEye} from '../zoneSelection';
import {EditableEye} from './EditableEye';

const EYE_OPTIONS = EYES.map(eye => ({value: eye, label: strings.lashMap.eyeNames[eye]}));

// The height of a card of three trays. With less to spare under the eyes, the trays are left out.
const MIN_TRAYS_HEIGHT = 132;

const EyeSwitch = memo(({eye, applyEdit, onHeightChange}) => (
  <View style={styles.switch} onLayout={event => onHeightChange(event.nativeEvent.layout.height)}>
    <SegmentedControl
      label={strings.lashMap.editor.visibleEye}
      options={EYE_OPTIONS}
      value={eye}
      onChange={nextEye => applyEdit(state => selectEye(state, nextEye))}
    />
  </View>
));

/**
 * Fills the remaining height with both eyes, or with one eye and a switch. The eyes are outside every scroll view, so a
 * stroke can never scroll the screen.
 *
 * @param {{editor: import('../useMapEditor').MapEditor}} props Also takes `mode` and `strokeStyle` for `EditableEye`.
 */
export function EyeArea({editor, ...eyeProps}) {
  const [areaSize, setAreaSize] = useState(null);
  const [switchHeight, setSwitchHeight] = useState(MIN_TOUCH_SIZE);
  const layout = areaSize && computeEyeLayout(areaSize, switchHeight);
  const isSingle = layout?.arrangement === 'single';
  const hasTrays =
    layout?.arrangement === 'row' && areaSize.height - layout.eyeWidth / CELL_ASPECT_RATIO >= MIN_TRAYS_HEIGHT;
  const selectedEye = editor.state.zoneId.eye;

  return (
    <View
      role="group"
      aria-label={strings.lashMap.title}
      style={styles.area}
      onLayout={event => setAreaSize(event.nativeEvent.layout)}>
      {isSingle && <EyeSwitch eye={selectedEye} applyEdit={editor.applyEdit} onHeightChange={setSwitchHeight} />}
      {layout && (
        <View style={[styles.eyes, layout.arrangement === 'row' && styles.row]}>
          {(isSingle ? [selectedEye] : EYES).map(eye => (
            <EditableEye key={eye} editor={editor} eye={eye} width={layout.eyeWidth} {...eyeProps} />
          ))}
        </View>
      )}
      {hasTrays && (
        <ScrollView alwaysBounceVertical={false} style={styles.trays} contentContainerStyle={styles.traysContent}>
          <TraysCard isPanel map={editor.state.map} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: EYE_GAP},
  switch: {alignSelf: 'stretch'},
  trays: {flex: 1, alignSelf: 'stretch'},
  traysContent: {flexGrow: 1},
  eyes: {gap: EYE_GAP},
  row: {flexDirection: 'row'},
});
