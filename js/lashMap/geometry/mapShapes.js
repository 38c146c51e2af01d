import {EYES} from '../zones';
import {createEyeShapes} from './eyeShapes';
import {createLabelShapes} from './labelShapes';
import {createStrokeShape} from './strokeShapes';

/**
 * @param {import('../zones').LashMap} map
 * @param {import('./labelShapes').LabelVariant} [labelVariant] No labels are drawn without it.
 * @returns {import('./canvas').Shape[]} Both eyes, in drawing order.
 */
export function createMapShapes({zones, strokes}, labelVariant) {
  const labelShapes = labelVariant ? EYES.flatMap(eye => createLabelShapes(zones, eye, {variant: labelVariant})) : [];
  return [...createEyeShapes(zones, EYES), ...strokes.map(createStrokeShape), ...labelShapes];
}
