import {getSwipeTargetIndex} from '../viewer/getSwipeTargetIndex';

test.each([
  ['a long drag to the left opens the next page', 1, -200, 0, 2],
  ['a flick to the right opens the previous page', 1, 30, 900, 0],
  ['a short drag stays', 1, -60, 0, 1],
  ['a fast flick moves one page only', 0, -300, -9000, 1],
  ['the first page has no previous one', 0, 200, 0, 0],
  ['the last page has no next one', 2, -200, 0, 2],
])('%s', (_, pageIndex, translationX, velocityX, expectedIndex) => {
  expect(getSwipeTargetIndex({translationX, velocityX}, {pageIndex, pageCount: 3, pageWidth: 390})).toBe(expectedIndex);
});
