import {LIGHT_MAP_COLORS} from '../../../theme/lashMapColors';
import {createZone, createZones} from '../../__tests__/fixtures';
import {getWedgeColor, listSections} from '../sections';

const FIVE_SECTION_ZONES = createZones([9, 9, 10, 12, 12, 13, 11, 11]);

function listStartIndexes(zones, variant) {
  return listSections(zones, 'R', variant).map(section => section.startIndex);
}

test('equal neighbors share a section', () => {
  expect(listStartIndexes(FIVE_SECTION_ZONES, 'detail')).toEqual([1, 3, 4, 6, 7]);
});

test('the editor keeps all eight zones', () => {
  expect(listStartIndexes(FIVE_SECTION_ZONES, 'editor')).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

test('neighbors of one length with different curls stay apart', () => {
  expect(listStartIndexes([createZone(), createZone({index: 2, curl: 'D'})], 'detail').slice(0, 2)).toEqual([1, 2]);
});

test.each([
  ['a selected zone is highlighted', 3, '#A8E3DF'],
  ['another zone keeps its color', 4, '#F2E3D9'],
])('%s', (_description, index, expectedColor) => {
  const options = {colors: LIGHT_MAP_COLORS, selectedIndexes: [3]};
  expect(getWedgeColor({startIndex: index, endIndex: index}, index - 1, options)).toBe(expectedColor);
});
