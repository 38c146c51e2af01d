import {SPACING} from '../../theme/metrics';
import {CELL_ASPECT_RATIO} from '../geometry/canvas';

export const EYE_GAP = SPACING.sm;

// Below this width the zones of two eyes are too narrow to tap and their labels too small to read.
const MIN_PAIRED_EYE_WIDTH = 288;

/**
 * @param {{width: number, height: number}} areaSize
 * @param {number} switchHeight The height of the eye switch, which is shown above a single eye.
 * @returns {{arrangement: 'row' | 'column' | 'single', eyeWidth: number}} The first of these arrangements that fits
 *   without scrolling, and the width of each eye in it.
 */
export function computeEyeLayout({width, height}, switchHeight) {
  const fitEye = (maxWidth, maxHeight) => Math.floor(Math.min(maxWidth, maxHeight * CELL_ASPECT_RATIO));
  const pairedLayouts = [
    {arrangement: 'row', eyeWidth: fitEye((width - EYE_GAP) / 2, height)},
    {arrangement: 'column', eyeWidth: fitEye(width, (height - EYE_GAP) / 2)},
  ];
  const singleLayout = {arrangement: 'single', eyeWidth: fitEye(width, height - EYE_GAP - switchHeight)};
  return pairedLayouts.find(layout => layout.eyeWidth >= MIN_PAIRED_EYE_WIDTH) ?? singleLayout;
}
