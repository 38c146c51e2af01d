import Svg from 'react-native-svg';
import {CELL_ASPECT_RATIO, getViewBox} from './geometry/canvas';
import {EyeLayers} from './partials/EyeLayers';
import {applyPreset} from './presets';

const ILLUSTRATION_MAP = applyPreset(null, 'doll', 'volume');

/**
 * A decorative eye without labels, for empty states.
 *
 * @param {{width: number}} props
 */
export function EyeIllustration({width}) {
  return (
    <Svg aria-hidden width={width} height={width / CELL_ASPECT_RATIO} viewBox={getViewBox(['L'])}>
      <EyeLayers map={ILLUSTRATION_MAP} eye="L" />
    </Svg>
  );
}
