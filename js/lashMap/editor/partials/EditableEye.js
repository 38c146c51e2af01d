import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {useToast} from '../../../components/ToastProvider';
import {strings} from '../../../strings';
import {MAX_BAR_FONT_SCALE, RADII, SHADOWS, SPACING, useTheme} from '../../../theme';
import {areEyeStrokesEqual, areEyeZonesEqual} from '../../compareMaps';
import {filterStrokesByEye} from '../../geometry/strokeShapes';
import {EyeCard} from '../../partials/EyeCard';
import {copyEye, listCopiedStrokes, listMissingStrokes} from '../mapEdits';
import {addStroke, canAddStroke} from '../strokeEdits';
import {listSelectedIndexes} from '../zoneEdits';
import {DrawingOverlay} from './DrawingOverlay';
import {ZoneOverlay} from './ZoneOverlay';

/** Says how to begin, over the wedges of a map that has no filled zone. */
function EmptyMapHint() {
  const {colors} = useTheme();
  return (
    <Text
      variant="label"
      isCentered
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={[styles.hint, {backgroundColor: colors.surfaceSelected}]}>
      {strings.lashMap.editor.emptyHint}
    </Text>
  );
}

function CopyButton({editor, eye}) {
  const showToast = useToast();

  function copyToOtherEye() {
    const nextState = copyEye(editor.state, eye);
    editor.applyEdit(() => nextState);
    if (listMissingStrokes(nextState.map, listCopiedStrokes(editor.state.map, eye)).length > 0) {
      showToast(strings.lashMap.editor.copyStrokeLimit);
    }
  }

  return (
    <IconButton
      icon="flip-horizontal"
      color="primary"
      label={strings.lashMap.editor.copyEye[eye]}
      onPress={copyToOtherEye}
      style={styles.copyButton}
    />
  );
}

/**
 * @param {object} props
 * @param {import('../useMapEditor').MapEditor} props.editor
 * @param {import('../../zones').Eye} props.eye
 * @param {number} props.width
 * @param {'lengths' | 'layers' | 'freehand'} props.mode
 * @param {import('../strokeEdits').StrokeStyle} props.strokeStyle
 */
export function EditableEye({editor, eye, width, mode, strokeStyle}) {
  const {state, applyEdit} = editor;
  const {map} = state;
  const isLengthMode = mode === 'lengths';
  const hasEqualStrokes = useMemo(() => areEyeStrokesEqual(map.strokes), [map.strokes]);
  const hasContent = map.zones.some(zone => zone.eye === eye) || filterStrokesByEye(map.strokes, eye).length > 0;

  function commitStroke(stroke) {
    applyEdit(current => ({...current, map: addStroke(current.map, stroke)}));
  }

  return (
    <View style={{width}}>
      <EyeCard
        map={map}
        eye={eye}
        title={strings.lashMap.eyeNames[eye]}
        variant="editor"
        selectedIndexes={isLengthMode ? listSelectedIndexes(state, eye) : []}>
        {isLengthMode && state.entry?.lengthsMm.length === 0 && state.zoneId.eye === eye && <EmptyMapHint />}
        {isLengthMode && <ZoneOverlay editor={editor} eye={eye} width={width} />}
        {mode === 'freehand' && canAddStroke(map) && (
          <DrawingOverlay eye={eye} width={width} strokeStyle={strokeStyle} onStrokeEnd={commitStroke} />
        )}
        {hasContent && !(hasEqualStrokes && areEyeZonesEqual(map)) && <CopyButton editor={editor} eye={eye} />}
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
