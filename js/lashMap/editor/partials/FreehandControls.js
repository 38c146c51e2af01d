import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {strings} from '../../../strings';
import {SPACING} from '../../../theme';
import {canAddStroke, clearStrokes, STROKE_WIDTHS} from '../strokeEdits';
import {ColorPicker} from './ColorPicker';
import {PanelTitle} from './ControlPanel';

const WIDTH_OPTIONS = Object.entries(STROKE_WIDTHS).map(([widthName, value]) => ({
  value,
  label: strings.lashMap.freehand.widths[widthName],
}));

/** @param {{editor: import('../useMapEditor').MapEditor}} props */
export function FreehandControls({editor}) {
  const {map, strokeStyle, setStrokeStyle} = editor;
  const {freehand} = strings.lashMap;
  return (
    <View style={styles.controls}>
      <PanelTitle>{freehand.title}</PanelTitle>
      {canAddStroke(map) ? (
        <>
          <ColorPicker value={strokeStyle.color} onChange={color => setStrokeStyle({...strokeStyle, color})} />
          <SegmentedControl
            label={freehand.width}
            options={WIDTH_OPTIONS}
            value={strokeStyle.width}
            onChange={width => setStrokeStyle({...strokeStyle, width})}
          />
        </>
      ) : (
        <Notice tone="warning" title={freehand.limitTitle} message={freehand.limitMessage} style={styles.notice} />
      )}
      <View style={styles.actions}>
        <Button
          isCompact
          variant="tonal"
          icon="undo"
          label={strings.lashMap.editor.undo}
          isDisabled={!editor.canUndo}
          onPress={editor.undoLastEdit}
          style={styles.action}
        />
        <Button
          isCompact
          variant="tonal"
          icon="eraser"
          label={freehand.clear}
          isDisabled={map.strokes.length === 0}
          onPress={() => editor.editMap(clearStrokes)}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {flexGrow: 1, gap: SPACING.sm, paddingTop: 10},
  notice: {flexGrow: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  action: {flexGrow: 1},
});
