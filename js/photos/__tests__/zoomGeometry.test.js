import {clampTransform, getFittedSize, zoomAroundPoint} from '../zoomGeometry';

const LAYOUT = {fittedSize: {width: 400, height: 400}, frameSize: {width: 400, height: 600}};
const NO_ZOOM = {scale: 1, x: 0, y: 0};
const CENTER = {x: 200, y: 300};

test.each([
  ['contain', {width: 400, height: 300}],
  ['cover', {width: 800, height: 600}],
])('getFittedSize applies %s', (resizeMode, expectedSize) => {
  expect(getFittedSize({width: 2048, height: 1536}, LAYOUT.frameSize, resizeMode)).toEqual(expectedSize);
});

test('zooming keeps the image point under the fingers', () => {
  expect(zoomAroundPoint(NO_ZOOM, 3, {x: 300, y: 250}, LAYOUT)).toEqual({scale: 3, x: -200, y: 100});
});

test('zooming out stops at the fitted size and centers the image', () => {
  expect(zoomAroundPoint({scale: 3, x: -200, y: 100}, 0.5, CENTER, LAYOUT)).toEqual(NO_ZOOM);
});

test('zooming in stops at 6', () => {
  expect(zoomAroundPoint(NO_ZOOM, 20, CENTER, LAYOUT).scale).toBe(6);
});

test('a pan stops at the edges of the image', () => {
  expect(clampTransform({scale: 2, x: 900, y: -900}, LAYOUT)).toEqual({scale: 2, x: 200, y: -100});
});
