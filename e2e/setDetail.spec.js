import {applyPreset} from '../js/lashMap/presets';
import {DEVICES, emulateDevice} from './support/devices';
import {expect, test} from './support/fixtures';
import {getRadio, openLastSet} from './support/lashMap';

const CLIENT = {name: 'Mara Vint', hasAllergy: true, allergyDetails: 'Latex. Gel pads sting.'};
const MAP = {
  ...applyPreset(null, 'doll', 'hybrid'),
  fanSize: 4,
  classics: {thicknessMm: 0.15},
  spikes: {count: 7, extraLengthMm: 3, curl: 'D', thicknessMm: 0.07},
};
const UNEQUAL_MAP = {...MAP, zones: MAP.zones.map(zone => (zone.eye === 'L' ? {...zone, lengthMm: 10} : zone))};
const LASH_SET = {type: 'hybrid', map: MAP, notes: 'Left outer corner sheds first. Keep it a little shorter.'};

// The lengths are in the upper half of an eye's drawing.
const LENGTHS_HEIGHT_RATIO = 0.55;

for (const [description, deviceName, setFields] of [
  ['on the smallest phone', 'small', {}],
  ['when the eyes differ', 'phone', {map: UNEQUAL_MAP}],
  ['under two warnings', 'phone', {products: 'Gel pads', reactionDetails: 'Both lids were swollen.'}],
]) {
  test(`the trays and the lengths need no scrolling ${description}`, async ({page, signIn}) => {
    await signIn({clients: [{...CLIENT, lashSets: [{...LASH_SET, ...setFields}]}]});
    await emulateDevice(page, DEVICES[deviceName]);

    await openLastSet(page, 'Mara Vint');

    await expect(page.getByText('7 spikes', {exact: true})).toBeInViewport({ratio: 1});
    const lastEye = page.getByRole('img', {name: /^(Both eyes|Left eye)/});
    await expect(lastEye).toBeInViewport({ratio: LENGTHS_HEIGHT_RATIO});
  });
}

test('a screen reader meets the trays first where they are above the map', async ({page, signIn}) => {
  await signIn({clients: [{...CLIENT, lashSets: [{...LASH_SET, map: UNEQUAL_MAP}]}]});

  await openLastSet(page, 'Mara Vint');

  const traysHeading = page.getByRole('heading', {name: 'Trays'});
  await expect(traysHeading.or(getRadio(page, 'From behind'))).toHaveText(['Trays', 'From behind']);
});

test('the map is above the trays where both fit', async ({page, signIn}) => {
  await signIn({clients: [{...CLIENT, lashSets: [LASH_SET]}]});
  await openLastSet(page, 'Mara Vint');

  const controlBox = await getRadio(page, 'From behind').boundingBox();
  const traysBox = await page.getByRole('heading', {name: 'Trays'}).boundingBox();

  expect(controlBox.y).toBeLessThan(traysBox.y);
});
