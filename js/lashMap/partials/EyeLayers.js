import {memo} from 'react';
import {G} from 'react-native-svg';
import {CANVAS_HEIGHT, CELL_WIDTH, getCellLeft} from '../geometry/canvas';
import {createEyeShapes} from '../geometry/eyeShapes';
import {createLabelShapes} from '../geometry/labelShapes';
import {createStrokeShape, filterStrokesByEye} from '../geometry/strokeShapes';
import {renderShapes, SvgShape} from './SvgShape';

// Each layer is memoized, so that an edit recomputes only the geometry that it changed.
const EyeLayer = memo(({zones, eye, selection}) => renderShapes(createEyeShapes(zones, [eye], selection)));
const StrokeLayer = memo(({stroke}) => <SvgShape shape={createStrokeShape(stroke)} />);
const LabelLayer = memo(({zones, eye, ...options}) => renderShapes(createLabelShapes(zones, eye, options)));

/**
 * The SVG content of one eye. Labels are drawn last, so that a stroke never hides a length.
 *
 * @param {object} props
 * @param {import('../zones').LashMap} props.map
 * @param {import('../zones').Eye} props.eye
 * @param {import('../geometry/labelShapes').LabelVariant} [props.labelVariant] No labels are drawn without it.
 * @param {boolean} [props.isRotated] Rotates the eye 180° in its cell and keeps the labels upright.
 * @param {import('../zones').Selection} [props.selection] The zones to highlight.
 */
export function EyeLayers({map, eye, labelVariant, isRotated, selection}) {
  const zoneProps = {zones: map.zones, eye, selection};
  return (
    <>
      <G transform={`rotate(${isRotated ? 180 : 0} ${getCellLeft(eye) + CELL_WIDTH / 2} ${CANVAS_HEIGHT / 2})`}>
        <EyeLayer {...zoneProps} />
        {filterStrokesByEye(map.strokes, eye).map((stroke, strokeIndex) => (
          <StrokeLayer key={strokeIndex} stroke={stroke} />
        ))}
      </G>
      {labelVariant && <LabelLayer {...zoneProps} variant={labelVariant} isRotated={isRotated} />}
    </>
  );
}
