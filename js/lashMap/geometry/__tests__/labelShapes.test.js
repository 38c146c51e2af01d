import {LIGHT_MAP_COLORS} from '../../../theme/lashMapColors';
import {createZone, createZones} from '../../__tests__/fixtures';
import {createLabelShapes} from '../labelShapes';

function createLabels(zones, options) {
  return createLabelShapes({zones}, 'R', {colors: LIGHT_MAP_COLORS, ...options});
}

function listTexts(zones, variant) {
  return createLabels(zones, {variant}).map(shape => shape.text);
}

test('a label has the length and the curl', () => {
  expect(listTexts([createZone()], 'editor')).toEqual(['10', 'C']);
});

test('thickness joins the label when it varies anywhere in the map', () => {
  expect(listTexts([createZone(), createZone({eye: 'L', thicknessMm: 0.1})], 'editor')).toEqual(['10', 'C', '0.07']);
});

test('a card shows one length for each section', () => {
  expect(listTexts(createZones([9, 9, 10, 12, 12, 13, 11, 11]), 'card')).toEqual(['9', '10', '12', '13', '11']);
});

test('a thumbnail has no labels', () => {
  expect(listTexts([createZone()], 'thumbnail')).toEqual([]);
});

test('from behind, the outer zone of the right eye moves from the left edge to the right, at the same height', () => {
  const zones = [createZone({index: 8})];
  expect(createLabels(zones, {variant: 'card'})[0].attributes).toMatchObject({x: 40, y: 98});
  expect(createLabels(zones, {variant: 'card', isMirrored: true})[0].attributes).toMatchObject({x: 320, y: 98});
});
