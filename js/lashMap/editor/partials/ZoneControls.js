import {AccessibilityInfo, StyleSheet, useWindowDimensions, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {strings} from '../../../strings';
import {RADII, SPACING, useTheme} from '../../../theme';
import {describeZone} from '../../zones';
import {getAdjacentZoneId} from '../zoneSelection';
import {PanelTitle} from './ControlPanel';
import {ZoneStepper} from './ZoneStepper';

// With larger text, three steppers do not fit side by side.
const MAX_ROW_FONT_SCALE = 1.3;

const SCOPE_OPTIONS = Object.entries(strings.lashMap.zones.scopes).map(([value, label]) => ({value, label}));

/** @param {{editor: import('../useMapEditor').MapEditor}} props */
export function ZoneControls({editor}) {
  const {colors} = useTheme();
  const isStacked = useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;
  const {previous, next, formatTitle, scope} = strings.lashMap.zones;

  function selectAdjacentZone(direction) {
    const zoneId = getAdjacentZoneId(editor.selection.zoneId, direction);
    editor.selectZone(zoneId);
    AccessibilityInfo.announceForAccessibility(describeZone(editor.map.zones, zoneId));
  }

  return (
    <>
      <View style={styles.row}>
        <IconButton icon="chevron-left" color="primary" label={previous} onPress={() => selectAdjacentZone(-1)} />
        <PanelTitle style={styles.fill}>{formatTitle(editor.selection.zoneId)}</PanelTitle>
        <IconButton icon="chevron-right" color="primary" label={next} onPress={() => selectAdjacentZone(1)} />
      </View>
      <View style={[styles.steppers, !isStacked && styles.row]}>
        <ZoneStepper editor={editor} property="lengthMm" isStacked={isStacked} />
        <ZoneStepper editor={editor} property="curl" isStacked={isStacked} />
        <ZoneStepper editor={editor} property="thicknessMm" isStacked={isStacked} />
      </View>
      <View style={styles.row}>
        <SegmentedControl
          label={scope}
          options={SCOPE_OPTIONS}
          value={editor.selection.scope}
          onChange={editor.selectScope}
          style={styles.fill}
        />
        <IconButton
          icon="undo"
          label={strings.lashMap.editor.undo}
          isDisabled={!editor.canUndo}
          onPress={editor.undoLastEdit}
          style={[styles.undoButton, {backgroundColor: colors.surfaceVariant}]}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  fill: {flex: 1},
  steppers: {justifyContent: 'space-between', gap: SPACING.sm, marginBottom: SPACING.md},
  undoButton: {borderRadius: RADII.button},
});
