import {Path, Text} from 'react-native-svg';

const COMPONENTS_BY_ELEMENT = {path: Path, text: Text};

/** @param {{shape: import('../geometry/canvas').Shape}} props */
export function SvgShape({shape}) {
  const Component = COMPONENTS_BY_ELEMENT[shape.element];
  return <Component {...shape.attributes}>{shape.text}</Component>;
}

/** @param {import('../geometry/canvas').Shape[]} shapes */
export function renderShapes(shapes) {
  return shapes.map((shape, shapeIndex) => <SvgShape key={shapeIndex} shape={shape} />);
}
