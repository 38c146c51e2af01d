import {memo} from 'react';
import {Circle, Path, Text} from 'react-native-svg';

const COMPONENTS_BY_ELEMENT = {circle: Circle, path: Path, text: Text};

/** @type {import('react').FC<{shape: import('../geometry/canvas').Shape}>} */
export const SvgShape = memo(({shape}) => {
  const Component = COMPONENTS_BY_ELEMENT[shape.element];
  return <Component {...shape.attributes}>{shape.text}</Component>;
});
