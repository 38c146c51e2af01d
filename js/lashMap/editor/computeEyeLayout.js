import {SPACING} from '../../theme/metrics';
import {CELL_ASPECT_RATIO} from '../geometry/canvas';

export const EYE_GAP = SPACING.sm;

// Below this width the zones are too narrow to tap and their labels too small to read.
const MIN_STACKED_EYE_WIDTH = 288;

/**
 * @param {{width: number, height: number}} areaSize
 * @param {number} switchHeight The height of the eye switch, which is shown unless the eyes are stacked.
 * @returns {{isStacked: boolean, eyeWidth: number}} The largest drawing that fits without scrolling.
 */
export function computeEyeLayout({width, height}, switchHeight) {
  const stackedWidth = ((height - EYE_GAP) / 2) * CELL_ASPECT_RATIO;
  const singleWidth = (height - EYE_GAP - switchHeight) * CELL_ASPECT_RATIO;
  const isStacked = stackedWidth >= MIN_STACKED_EYE_WIDTH;
  return {isStacked, eyeWidth: Math.floor(Math.min(width, isStacked ? stackedWidth : singleWidth))};
}
