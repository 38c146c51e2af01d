import {formatLift, formatTint} from '../formatLift';

test.each([
  [{shieldSize: 'M1', liftingDurationMin: 9, settingDurationMin: 7}, 'Shield M1 · 9 + 7\u00A0min'],
  [{shieldSize: 'L'}, 'Shield L'],
  [{liftingDurationMin: 0, settingDurationMin: null}, 'Lifting 0\u00A0min'],
  [{settingDurationMin: 7}, 'Setting 7\u00A0min'],
])('the lift %j reads "%s"', (lift, expectedText) => {
  expect(formatLift(lift)).toBe(expectedText);
});

test.each([
  [{shade: 'Blue-black', durationMin: 6}, 'Blue-black · 6\u00A0min'],
  [{}, 'Tinted'],
])('the tint %j reads "%s"', (tint, expectedText) => {
  expect(formatTint(tint)).toBe(expectedText);
});
