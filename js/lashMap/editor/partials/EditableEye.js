import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {strings} from '../../../strings';
import {RADII, SHADOWS, SPACING, useTheme} from '../../../theme';
import {EyeCard} from '../../partials/EyeCard';
import {isZoneInScope, listZoneIds} from '../../zones';
import {canAddStroke} from '../strokeEdits';
import {copyEyeZones} from '../zoneEdits';
import {DrawingOverlay} from './DrawingOverlay';
import {ZoneOverlay} from './ZoneOverlay';

/** Says how to begin, over the wedges of a map that has no filled zone. */
function EmptyMapHint() {
  const {colors} = useTheme();
  return (
    <Text
      variant="label"
      isCentered
      maxFontSizeMultiplier={1.3}
      style={[styles.hint, {backgroundColor: colors.surface}]}>
      {strings.lashMap.editor.emptyHint}
    </Text>
  );
}

/**
 * @param {object} props
 * @param {import('../useMapEditor').MapEditor} props.editor
 * @param {import('../../zones').Eye} props.eye
 * @param {number} props.width
 * @param {boolean} [props.isOtherEyeHidden] Copying then switches to the other eye, to show the result.
 */
export function EditableEye({editor, eye, width, isOtherEyeHidden}) {
  const {map, selection} = editor;
  const {eyeNames} = strings.lashMap;
  const isZoneMode = editor.mode === 'zones';
  const hasHint = isZoneMode && map.zones.length === 0 && selection.zoneId.eye === eye;

  function copyToOtherEye() {
    editor.editMap(currentMap => copyEyeZones(currentMap, eye));
    if (isOtherEyeHidden) {
      editor.selectZone({...selection.zoneId, eye: eye === 'R' ? 'L' : 'R'});
    }
  }

  return (
    <View style={{width}}>
      <EyeCard
        map={map}
        eye={eye}
        title={eyeNames[eye]}
        variant="editor"
        selectedIndexes={
          isZoneMode
            ? listZoneIds([eye])
                .filter(zoneId => isZoneInScope(zoneId, selection))
                .map(zoneId => zoneId.index)
            : undefined
        }>
        {hasHint && <EmptyMapHint />}
        {isZoneMode && <ZoneOverlay editor={editor} eye={eye} width={width} />}
        {isZoneMode && (
          <IconButton
            icon="flip-horizontal"
            color="brand"
            label={strings.lashMap.editor.copyEye[eye]}
            isDisabled={!map.zones.some(zone => zone.eye === eye)}
            onPress={copyToOtherEye}
            style={styles.copyButton}
          />
        )}
        {!isZoneMode && canAddStroke(map) && (
          <DrawingOverlay eye={eye} width={width} strokeStyle={editor.strokeStyle} onStrokeEnd={editor.commitStroke} />
        )}
      </EyeCard>
    </View>
  );
}

const styles = StyleSheet.create({
  copyButton: {position: 'absolute', top: 0, right: 0},
  hint: {
    position: 'absolute',
    top: '20%',
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.button,
    boxShadow: SHADOWS.low,
  },
});
