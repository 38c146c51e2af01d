import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {strings} from '../../../strings';
import {MIN_TOUCH_SIZE} from '../../../theme';
import {EYES} from '../../zones';
import {computeEyeLayout, EYE_GAP} from '../computeEyeLayout';
import {EditableEye} from './EditableEye';

const EYE_OPTIONS = EYES.map(eye => ({value: eye, label: strings.lashMap.eyeNames[eye]}));

/**
 * Fills the remaining height with both eyes, or with one eye and a switch. It is outside every scroll view, so a
 * stroke can never scroll the screen.
 *
 * @param {{editor: import('../useMapEditor').MapEditor}} props
 */
export function EyeArea({editor}) {
  const [areaSize, setAreaSize] = useState(null);
  const [switchHeight, setSwitchHeight] = useState(MIN_TOUCH_SIZE);
  const selectedZoneId = editor.selection.zoneId;

  function renderEyes() {
    const {isStacked, eyeWidth} = computeEyeLayout(areaSize, switchHeight);
    if (isStacked) {
      return EYES.map(eye => <EditableEye key={eye} editor={editor} eye={eye} width={eyeWidth} />);
    }
    return (
      <>
        <View style={styles.switch} onLayout={event => setSwitchHeight(event.nativeEvent.layout.height)}>
          <SegmentedControl
            label={strings.lashMap.editor.visibleEye}
            options={EYE_OPTIONS}
            value={selectedZoneId.eye}
            onChange={eye => editor.selectZone({...selectedZoneId, eye})}
          />
        </View>
        <EditableEye isOtherEyeHidden editor={editor} eye={selectedZoneId.eye} width={eyeWidth} />
      </>
    );
  }

  return (
    <View
      role="group"
      aria-label={strings.lashMap.title}
      style={styles.area}
      onLayout={event => setAreaSize(event.nativeEvent.layout)}>
      {areaSize && renderEyes()}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: EYE_GAP},
  switch: {alignSelf: 'stretch'},
});
