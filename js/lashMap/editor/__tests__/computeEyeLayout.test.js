import {computeEyeLayout} from '../computeEyeLayout';

const SWITCH_HEIGHT = 44;

test('a tall area stacks both eyes at full width', () => {
  expect(computeEyeLayout({width: 358, height: 450}, SWITCH_HEIGHT)).toEqual({isStacked: true, eyeWidth: 358});
});

test('stacked eyes narrow to fit the height', () => {
  expect(computeEyeLayout({width: 358, height: 380}, SWITCH_HEIGHT)).toEqual({isStacked: true, eyeWidth: 318});
});

test('a short area shows one eye', () => {
  expect(computeEyeLayout({width: 288, height: 230}, SWITCH_HEIGHT)).toEqual({isStacked: false, eyeWidth: 288});
});
