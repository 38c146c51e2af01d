import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {strings} from '../../../strings';
import {RADII, SPACING, useTheme} from '../../../theme';
import {describeZone} from '../../describeZone';
import {getAdjacentZoneId} from '../zoneSelection';
import {ZoneStepper} from './ZoneStepper';

const SCOPE_OPTIONS = Object.entries(strings.lashMap.zones.scopes).map(([value, label]) => ({value, label}));

/** @param {{editor: import('../useMapEditor').MapEditor}} props */
export function ZoneControls({editor}) {
  const {colors} = useTheme();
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
        <Text role="heading" variant="cardTitle" isCentered style={styles.fill}>
          {formatTitle(editor.selection.zoneId)}
        </Text>
        <IconButton icon="chevron-right" color="primary" label={next} onPress={() => selectAdjacentZone(1)} />
      </View>
      <View style={styles.steppers}>
        <ZoneStepper editor={editor} property="lengthMm" />
        <ZoneStepper editor={editor} property="curl" />
        <ZoneStepper editor={editor} property="thicknessMm" />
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
  steppers: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginBottom: SPACING.md},
  undoButton: {borderRadius: RADII.button},
});
