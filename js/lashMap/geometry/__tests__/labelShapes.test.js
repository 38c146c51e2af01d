import {createZone} from '../../__tests__/fixtures';
import {createLabelShapes} from '../labelShapes';

function listTexts(zones, variant) {
  return createLabelShapes(zones, 'R', {variant}).map(shape => shape.text);
}

test('a label has the length and the curl', () => {
  expect(listTexts([createZone()], 'editor')).toEqual(['10', 'C']);
});

test('thickness joins the label when it varies anywhere in the map', () => {
  expect(listTexts([createZone(), createZone({eye: 'L', thicknessMm: 0.1})], 'editor')).toEqual(['10', 'C', '0.07']);
});

test('a card shows lengths only', () => {
  expect(listTexts([createZone(), createZone({eye: 'L', thicknessMm: 0.1})], 'card')).toEqual(['10']);
});

test('rotation moves the outer zone of the right eye from the left edge to the right', () => {
  const zones = [createZone({index: 8})];
  expect(createLabelShapes(zones, 'R', {variant: 'card'})[0].attributes.x).toBe(42);
  expect(createLabelShapes(zones, 'R', {variant: 'card', isRotated: true})[0].attributes.x).toBe(318);
});

test('a rotated label keeps the length above the curl', () => {
  const [lengthShape, curlShape] = createLabelShapes([createZone()], 'R', {variant: 'detail', isRotated: true});
  expect(lengthShape.attributes.y).toBeLessThan(curlShape.attributes.y);
});
