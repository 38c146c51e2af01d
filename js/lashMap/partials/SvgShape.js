import {Circle, Path, Text} from 'react-native-svg';

const COMPONENTS_BY_ELEMENT = {circle: Circle, path: Path, text: Text};

/** @param {{shape: import('../geometry/canvas').Shape}} props */
export function SvgShape({shape}) {
  const Component = COMPONENTS_BY_ELEMENT[shape.element];
  return <Component {...shape.attributes}>{shape.text}</Component>;
}
