import Svg from 'react-native-svg';
import {useMapColors} from '../theme';
import {CELL_ASPECT_RATIO, getViewBox} from './geometry/canvas';
import {createEyeShape} from './geometry/eyeShapes';
import {renderShapes} from './partials/renderShapes';
import {applyPreset} from './presets';

const ILLUSTRATION_MAP = {
  ...applyPreset(null, 'cat', 'hybrid'),
  fanSize: 3,
  classics: {thicknessMm: 0.15},
  spikes: {count: 7, extraLengthMm: 3, curl: 'D', thicknessMm: 0.07},
};

/**
 * A decorative eye without labels, for empty states.
 *
 * @param {{width: number}} props
 */
export function EyeIllustration({width}) {
  const colors = useMapColors();
  return (
    <Svg aria-hidden width={width} height={width / CELL_ASPECT_RATIO} viewBox={getViewBox(['L'])}>
      {renderShapes([createEyeShape(ILLUSTRATION_MAP, 'L', {variant: 'detail', colors})])}
    </Svg>
  );
}
