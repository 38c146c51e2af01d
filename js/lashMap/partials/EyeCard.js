import isEqual from 'fast-deep-equal';
import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G} from 'react-native-svg';
import {strings} from '../../strings';
import {RADII, useMapColors, useTheme} from '../../theme';
import {CELL_ASPECT_RATIO, getViewBox} from '../geometry/canvas';
import {createEyeShape} from '../geometry/eyeShapes';
import {createLabelShapes} from '../geometry/labelShapes';
import {createStrokeShape, filterStrokesByEye, getStrokeTransform} from '../geometry/strokeShapes';
import {pickLayers} from '../zones';
import {CornerLabel} from './CornerLabel';
import {renderShapes} from './renderShapes';

// Each part is memoized by value, so that an edit computes only the geometry that it changed.
const EyePart = memo(({recipe, eye, options}) => renderShapes([createEyeShape(recipe, eye, options)]), isEqual);
const LabelPart = memo(({recipe, eye, options}) => renderShapes(createLabelShapes(recipe, eye, options)), isEqual);
const StrokePart = memo(({stroke, colors}) => renderShapes([createStrokeShape(stroke, colors)]));

/**
 * One eye on a card of the parent's width. The drawing fills the card exactly, so `children` can overlay it. Labels
 * are drawn last, so that a stroke never hides a length.
 *
 * @param {object} props
 * @param {import('../zones').LashMap} props.map
 * @param {import('../zones').Eye} props.eye
 * @param {string} props.title
 * @param {'detail' | 'editor'} props.variant
 * @param {boolean} [props.isMirrored] The view from behind.
 * @param {number[]} [props.selectedIndexes] The zones to highlight.
 */
export function EyeCard({map, eye, title, variant, isMirrored = false, selectedIndexes, children}) {
  const borderColor = useTheme().colors.outlineVariant;
  const colors = useMapColors();
  const gradientId = useId();
  const recipe = {zones: map.zones, ...pickLayers(map)};
  const options = {variant, colors, isMirrored, gradientId, selectedIndexes};
  const isInnerOnLeft = (eye === 'L') !== isMirrored;
  return (
    <View style={[styles.card, {backgroundColor: colors.background}]}>
      <Svg aria-hidden width="100%" height="100%" viewBox={getViewBox([eye])} style={StyleSheet.absoluteFill}>
        <EyePart recipe={recipe} eye={eye} options={options} />
        <G transform={getStrokeTransform(eye, isMirrored)}>
          {filterStrokesByEye(map.strokes, eye).map((stroke, strokeIndex) => (
            <StrokePart key={strokeIndex} stroke={stroke} colors={colors} />
          ))}
        </G>
        <LabelPart recipe={recipe} eye={eye} options={options} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.border, {borderColor}]} />
      <CornerLabel isPrimary corner="topLeft" text={title} />
      <CornerLabel corner={isInnerOnLeft ? 'bottomLeft' : 'bottomRight'} text={strings.lashMap.innerCorner} />
      <CornerLabel corner={isInnerOnLeft ? 'bottomRight' : 'bottomLeft'} text={strings.lashMap.outerCorner} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {width: '100%', aspectRatio: CELL_ASPECT_RATIO, borderRadius: RADII.card, overflow: 'hidden'},
  border: {borderWidth: 1, borderRadius: RADII.card},
});
