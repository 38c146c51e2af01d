import {clamp} from 'react-native-reanimated';

const PROJECTION_SECONDS = 0.2;
const THRESHOLD_RATIO = 1 / 3;

/**
 * @param {{translationX: number, velocityX: number}} swipe
 * @param {{pageIndex: number, pageCount: number, pageWidth: number}} pager
 * @returns {number} The page on which the swipe ends: the current one or a neighbor.
 */
export function getSwipeTargetIndex({translationX, velocityX}, {pageIndex, pageCount, pageWidth}) {
  'worklet';
  const projectedDistance = translationX + velocityX * PROJECTION_SECONDS;
  const step = Math.abs(projectedDistance) > pageWidth * THRESHOLD_RATIO ? -Math.sign(projectedDistance) : 0;
  return clamp(pageIndex + step, 0, pageCount - 1);
}
