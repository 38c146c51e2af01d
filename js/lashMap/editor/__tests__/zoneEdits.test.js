import {createMap, createZone} from '../../__tests__/fixtures';
import {applyZoneStep, copyEyeZones} from '../zoneEdits';

const DEFAULT_STEP = {property: 'lengthMm', direction: 1, lashSetType: 'classic'};

const THREE_ZONES = [
  createZone({eye: 'R', index: 1, lengthMm: 8, curl: 'C', thicknessMm: 0.07}),
  createZone({eye: 'R', index: 2, lengthMm: 18, curl: 'J', thicknessMm: 0.2}),
  createZone({eye: 'L', index: 1, lengthMm: 11, curl: 'M', thicknessMm: 0.03}),
];

function stepZones(zones, {zoneId = {eye: 'R', index: 1}, scope = 'zone', ...step}) {
  return applyZoneStep(createMap({zones}), {...DEFAULT_STEP, ...step, selection: {zoneId, scope}}).zones;
}

describe('one zone', () => {
  test.each([
    ['lengthMm', 10, 1, 10.5],
    ['lengthMm', 10, -1, 9.5],
    ['curl', 'C', 1, 'CC'],
    ['curl', 'C', -1, 'B'],
    ['thicknessMm', 0.07, 1, 0.1],
    ['thicknessMm', 0.15, -1, 0.12],
  ])('%s %s stepped by %d is %s', (property, value, direction, expectedValue) => {
    expect(stepZones([createZone({[property]: value})], {property, direction})[0][property]).toBe(expectedValue);
  });

  test.each([
    ['lengthMm', 18, 1],
    ['lengthMm', 6, -1],
    ['curl', 'M', 1],
    ['curl', 'J', -1],
    ['thicknessMm', 0.25, 1],
    ['thicknessMm', 0.03, -1],
  ])('%s stops at %s', (property, limit, direction) => {
    expect(stepZones([createZone({[property]: limit})], {property, direction})[0][property]).toBe(limit);
  });

  test('a thickness that is not on sale steps to the next one that is', () => {
    expect(stepZones([createZone({thicknessMm: 0.08})], {property: 'thicknessMm'})[0].thicknessMm).toBe(0.1);
  });
});

describe('scopes', () => {
  test('"zone" changes only the selected zone', () => {
    expect(stepZones(THREE_ZONES, {scope: 'zone'}).map(zone => zone.lengthMm)).toEqual([8.5, 18, 11]);
  });

  test('"bothEyes" moves the same zone of each eye from its own length', () => {
    expect(stepZones(THREE_ZONES, {scope: 'bothEyes'}).map(zone => zone.lengthMm)).toEqual([8.5, 18, 11.5]);
  });

  test('"allZones" moves each length within the range', () => {
    const lengths = stepZones(THREE_ZONES, {scope: 'allZones'}).map(zone => zone.lengthMm);
    expect(lengths.slice(0, 3)).toEqual([8.5, 18, 11.5]);
  });

  test.each([
    ['curl', 'CC'],
    ['thicknessMm', 0.1],
  ])('"allZones" gives all 16 zones the new %s of the selected zone', (property, expectedValue) => {
    const values = stepZones(THREE_ZONES, {scope: 'allZones', property}).map(zone => zone[property]);
    expect(values).toEqual(Array(16).fill(expectedValue));
  });
});

describe('the first step on an empty zone', () => {
  test('fills it with 10 mm C and the thickness of the set type', () => {
    expect(stepZones([], {lashSetType: 'mega'})).toEqual([
      {eye: 'R', index: 1, lengthMm: 10, curl: 'C', thicknessMm: 0.03},
    ]);
  });

  test('copies the nearest filled zone of its eye', () => {
    const zones = [
      createZone({index: 1, lengthMm: 7}),
      createZone({index: 7, lengthMm: 14, curl: 'D'}),
      createZone({eye: 'L', index: 5, lengthMm: 9}),
    ];
    const filledZone = stepZones(zones, {zoneId: {eye: 'R', index: 5}}).at(-1);
    expect(filledZone).toEqual({eye: 'R', index: 5, lengthMm: 14, curl: 'D', thicknessMm: 0.07});
  });
});

test('copying an eye replaces every zone of the other eye', () => {
  const zones = [createZone({eye: 'L', index: 3, lengthMm: 12}), createZone({eye: 'R', index: 8})];
  expect(copyEyeZones(createMap({zones}), 'L').zones).toEqual([
    {eye: 'R', index: 3, lengthMm: 12, curl: 'C', thicknessMm: 0.07},
    {eye: 'L', index: 3, lengthMm: 12, curl: 'C', thicknessMm: 0.07},
  ]);
});
