import {render, screen} from '@testing-library/react-native';
import {MapDetailView} from '../MapDetailView';
import {createMap, createZone, createZones} from './fixtures';

const EQUAL_MAP = createMap({zones: createZones([9, 9, 9, 9, 9, 9, 9, 12]), fanSize: 4});
const UNEQUAL_MAP = createMap({zones: [createZone()]});

function listTitles(props) {
  render(<MapDetailView {...props} />);
  return screen.getAllByRole('img').map(image => image.props['aria-label'].split('.')[0]);
}

test.each([
  ['equal eyes are one', {map: EQUAL_MAP}, ['Both eyes']],
  ['equal eyes side by side stay two', {map: EQUAL_MAP, isSideBySide: true}, ['Right eye', 'Left eye']],
  ['facing the client, the right eye is first', {map: UNEQUAL_MAP}, ['Right eye', 'Left eye']],
  ['from behind, the left eye is first', {map: UNEQUAL_MAP, isMirrored: true}, ['Left eye', 'Right eye']],
])('%s', (_description, props, expectedTitles) => {
  expect(listTitles(props)).toEqual(expectedTitles);
});

test('a screen reader gets the sections and the layers', () => {
  render(<MapDetailView map={EQUAL_MAP} />);
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Both eyes. zones 1 to 7, 9 mm, C curl, 0.07 mm thick. zone 8, 12 mm, C curl, 0.07 mm thick. 4D fans',
  );
});
