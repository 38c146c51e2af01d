import {clamp} from 'react-native-reanimated';

/**
 * @typedef {{width: number, height: number}} Size
 * @typedef {{scale: number, x: number, y: number}} Transform `x` and `y` offset the image from the frame's center.
 */

const MAX_SCALE = 6;

/**
 * @param {Size} imageSize
 * @param {Size} frameSize
 * @param {'contain' | 'cover'} resizeMode
 * @returns {Size} The size of the image in the frame before any zoom.
 */
export function getFittedSize(imageSize, frameSize, resizeMode) {
  const ratios = [frameSize.width / imageSize.width, frameSize.height / imageSize.height];
  const scale = resizeMode === 'cover' ? Math.max(...ratios) : Math.min(...ratios);
  return {width: imageSize.width * scale, height: imageSize.height * scale};
}

function clampOffset(offset, imageLength, frameLength) {
  'worklet';
  const maxOffset = (imageLength - frameLength) / 2;
  return maxOffset > 0 ? clamp(offset, -maxOffset, maxOffset) : 0;
}

/**
 * Keeps the image's edges outside the frame, and centers it along an axis where it is smaller than the frame.
 *
 * @param {Transform} transform
 * @param {{fittedSize: Size, frameSize: Size}} layout
 * @returns {Transform}
 */
export function clampTransform({scale, x, y}, {fittedSize, frameSize}) {
  'worklet';
  return {
    scale,
    x: clampOffset(x, fittedSize.width * scale, frameSize.width),
    y: clampOffset(y, fittedSize.height * scale, frameSize.height),
  };
}

/**
 * Changes the scale so that the image point under `point` stays there.
 *
 * @param {Transform} transform
 * @param {number} requestedScale
 * @param {{x: number, y: number}} point Relative to the frame's top left corner.
 * @param {{fittedSize: Size, frameSize: Size}} layout
 * @returns {Transform}
 */
export function zoomAroundPoint(transform, requestedScale, point, layout) {
  'worklet';
  const scale = clamp(requestedScale, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  const focalX = point.x - layout.frameSize.width / 2;
  const focalY = point.y - layout.frameSize.height / 2;
  const x = focalX - (focalX - transform.x) * ratio;
  const y = focalY - (focalY - transform.y) * ratio;
  return clampTransform({scale, x, y}, layout);
}
