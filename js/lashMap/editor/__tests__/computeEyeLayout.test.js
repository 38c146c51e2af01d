import {computeEyeLayout} from '../computeEyeLayout';

const SWITCH_HEIGHT = 44;

test('a tall area stacks both eyes at full width', () => {
  expect(computeEyeLayout({width: 358, height: 450}, SWITCH_HEIGHT)).toEqual({arrangement: 'column', eyeWidth: 358});
});

test('stacked eyes narrow to fit the height', () => {
  expect(computeEyeLayout({width: 358, height: 380}, SWITCH_HEIGHT)).toEqual({arrangement: 'column', eyeWidth: 318});
});

test('a short area shows one eye', () => {
  expect(computeEyeLayout({width: 288, height: 230}, SWITCH_HEIGHT)).toEqual({arrangement: 'single', eyeWidth: 288});
});

test.each([
  ['portrait', {width: 772, height: 780}, 382],
  ['landscape', {width: 1132, height: 420}, 562],
])('a tablet in %s has the eyes side by side', (_orientation, areaSize, expectedWidth) => {
  expect(computeEyeLayout(areaSize, SWITCH_HEIGHT)).toEqual({arrangement: 'row', eyeWidth: expectedWidth});
});
