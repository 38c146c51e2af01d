import {Defs, G, Path, RadialGradient, Stop, Text} from 'react-native-svg';

const COMPONENTS_BY_ELEMENT = {g: G, path: Path, text: Text, defs: Defs, radialGradient: RadialGradient, stop: Stop};

/**
 * Creates the elements directly, because react-native-svg reads the props of a gradient's children.
 *
 * @param {import('../geometry/canvas').Shape[]} shapes
 */
export function renderShapes(shapes) {
  return shapes.map(({element, attributes = {}, text, children}, shapeIndex) => {
    const Component = COMPONENTS_BY_ELEMENT[element];
    // On iOS an element keeps a `transform` that is removed, so only a shape with the same attributes may reuse it.
    const key = [shapeIndex, ...Object.keys(attributes)].join();
    return (
      <Component key={key} {...attributes}>
        {children ? renderShapes(children) : text}
      </Component>
    );
  });
}
