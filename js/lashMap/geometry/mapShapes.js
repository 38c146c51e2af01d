import {EYES} from '../zones';
import {createEyeShape} from './eyeShapes';
import {createLabelShapes} from './labelShapes';
import {createStrokeShape} from './strokeShapes';

/**
 * @param {import('../zones').LashMap} map
 * @param {Pick<import('./canvas').DrawingOptions, 'variant' | 'colors'>} options
 * @returns {import('./canvas').Shape[]} Both eyes from the front, in drawing order.
 */
export function createMapShapes(map, options) {
  return [
    ...EYES.map(eye => createEyeShape(map, eye, options)),
    ...map.strokes.map(stroke => createStrokeShape(stroke, options.colors)),
    ...EYES.flatMap(eye => createLabelShapes(map, eye, options)),
  ];
}
