import {countRemainingClients, countRemainingSets} from '../freeLimits';

describe('countRemainingClients', () => {
  test.each([
    [0, 5],
    [4, 1],
    [5, 0],
    [40, 0],
  ])('with %i clients the free plan allows %i more', (clientCount, expectedCount) => {
    expect(countRemainingClients({isPro: false, clientCount})).toBe(expectedCount);
  });

  test('Pro has no limit', () => {
    expect(countRemainingClients({isPro: true, clientCount: 5000})).toBe(Infinity);
  });
});

describe('countRemainingSets', () => {
  test.each([
    [0, 10],
    [9, 1],
    [10, 0],
    [25, 0],
  ])('with %i sets the free plan allows %i more', (setCount, expectedCount) => {
    expect(countRemainingSets({isPro: false, setCount})).toBe(expectedCount);
  });

  test('Pro has no limit', () => {
    expect(countRemainingSets({isPro: true, setCount: 200})).toBe(Infinity);
  });
});
