import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {strings} from '../../../strings';
import {SPACING, useMapColors} from '../../../theme';
import {STROKE_COLORS} from '../../../theme/lashMapColors';
import {getStrokeColor} from '../../geometry/strokeShapes';
import {canAddStroke, clearStrokes, STROKE_WIDTHS} from '../strokeEdits';
import {PanelHeader, PanelTitle} from './ControlPanel';
import {SwatchPicker} from './SwatchPicker';

const WIDTH_OPTIONS = Object.entries(STROKE_WIDTHS).map(([widthName, value]) => ({
  value,
  label: strings.lashMap.freehand.widths[widthName],
}));

/**
 * @param {object} props
 * @param {import('../useMapEditor').MapEditor} props.editor
 * @param {import('../strokeEdits').StrokeStyle} props.strokeStyle
 * @param {(strokeStyle: import('../strokeEdits').StrokeStyle) => void} props.onStrokeStyleChange
 */
export function FreehandControls({editor, strokeStyle, onStrokeStyleChange}) {
  const {map} = editor.state;
  const {freehand} = strings.lashMap;
  const mapColors = useMapColors();
  const colorOptions = Object.entries(STROKE_COLORS).map(([colorName, value]) => ({
    value,
    label: freehand.colors[colorName],
    color: getStrokeColor(value, mapColors),
  }));
  return (
    <>
      <PanelHeader editor={editor}>
        <PanelTitle>{freehand.title}</PanelTitle>
      </PanelHeader>
      <View style={styles.controls}>
        {canAddStroke(map) ? (
          <>
            <SwatchPicker
              options={colorOptions}
              value={strokeStyle.color}
              onChange={color => onStrokeStyleChange({...strokeStyle, color})}
            />
            <SegmentedControl
              label={freehand.width}
              options={WIDTH_OPTIONS}
              value={strokeStyle.width}
              onChange={width => onStrokeStyleChange({...strokeStyle, width})}
            />
          </>
        ) : (
          <Notice tone="warning" title={freehand.limitTitle} message={freehand.limitMessage} style={styles.notice} />
        )}
        <Button
          isCompact
          variant="tonal"
          icon="eraser"
          label={freehand.clear}
          isDisabled={map.strokes.length === 0}
          onPress={() => editor.applyEdit(state => ({...state, map: clearStrokes(state.map)}))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {flexGrow: 1, justifyContent: 'space-between', gap: SPACING.sm, paddingVertical: SPACING.xs},
  notice: {marginVertical: 'auto'},
});
