import {applyThickness, findThicknessOffer} from '../thicknessOffer';

function createMap(...thicknessesMm) {
  return {zones: thicknessesMm.map(thicknessMm => ({thicknessMm})), strokes: []};
}

test.each([
  ['the default of the previous type', createMap(0.15, 0.15), ['classic'], 'mega', 0.03],
  ['the default of a type before a lift', createMap(0.15), ['classic', 'lift'], 'mega', 0.03],
  ['a thickness that the user chose', createMap(0.12), ['classic'], 'mega', null],
  ['mixed thicknesses', createMap(0.15, 0.12), ['classic'], 'mega', null],
  ['an unchanged type', createMap(0.15), [], 'mega', null],
  ['a return to the first type', createMap(0.15), ['classic', 'mega'], 'classic', null],
  ['the type "other"', createMap(0.03), ['mega'], 'other', null],
  ['no map', null, ['classic'], 'mega', null],
])('the offer for %s', (_description, map, previousTypes, type, expectedThicknessMm) => {
  expect(findThicknessOffer({map, type, previousTypes})).toBe(expectedThicknessMm);
});

test('a new thickness leaves the layers alone', () => {
  const map = {...createMap(0.15), classics: {thicknessMm: 0.15}};

  expect(applyThickness(map, 0.05)).toEqual({...createMap(0.05), classics: {thicknessMm: 0.15}});
});
