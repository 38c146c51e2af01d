import {render, screen} from '@testing-library/react-native';
import Svg, {Path} from 'react-native-svg';
import {createPathShape} from '../geometry/canvas';
import {renderShapes} from '../partials/renderShapes';

/** @returns {boolean} Whether a path stays mounted when its attributes change to `nextAttributes`. */
function isPathReused(attributes, nextAttributes) {
  const createDrawing = pathAttributes => <Svg>{renderShapes([createPathShape('M0 0L1 1', pathAttributes)])}</Svg>;
  render(createDrawing(attributes));
  const {instance} = screen.UNSAFE_getByType(Path);
  screen.rerender(createDrawing(nextAttributes));
  return screen.UNSAFE_getByType(Path).instance === instance;
}

test('a path is reused when a value changes', () => {
  expect(isPathReused({fill: 'black'}, {fill: 'purple'})).toBe(true);
});

test('a path is replaced when its transform is removed, which iOS would keep applying', () => {
  expect(isPathReused({fill: 'black', transform: 'scale(0.1)'}, {fill: 'black'})).toBe(false);
});
