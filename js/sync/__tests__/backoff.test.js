import {getBackoffDelayMs} from '../backoff';

afterEach(() => jest.restoreAllMocks());

test('the delay doubles from 1 s up to 60 s', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect([1, 2, 3, 6, 7, 2000].map(getBackoffDelayMs)).toEqual([1000, 2000, 4000, 32000, 60000, 60000]);
});

test('jitter shortens the delay', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.5);

  expect(getBackoffDelayMs(3)).toBe(3000);
});
