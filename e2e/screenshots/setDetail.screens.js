import {getDateDaysAgo} from '../../dev/seed/getDateDaysAgo';
import {applyPreset} from '../../js/lashMap/presets';
import {captureScreen} from '../support/captureScreen';
import {DEVICES, emulateDevice} from '../support/devices';
import {expect, getButton, test} from '../support/fixtures';
import {enableStorageInterruptions, interruptStorage} from '../support/interruptStorage';
import {LONG_TIMELINE_SEED_DATA, scrollToOldestSet} from '../support/longTimeline';
import {getRadio, openLastSet} from '../support/lashMap';

const CLIENT = {name: 'Mara Vint', hasAllergy: true, allergyDetails: 'Latex. Gel pads sting.'};

const LASH_SET = {
  date: getDateDaysAgo(14),
  styleName: 'Wispy cat',
  type: 'hybrid',
  visitType: 'infill',
  map: {
    ...applyPreset(null, 'doll', 'hybrid'),
    fanSize: 4,
    classics: {thicknessMm: 0.15},
    spikes: {count: 7, extraLengthMm: 3, curl: 'D', thicknessMm: 0.07},
  },
  glue: 'Clear sensitive glue',
  glueBatch: 'B-2611',
  durationMin: 75,
  retentionPercent: 60,
  humidityPercent: 52,
  products: 'Matte black lashes, foam tape, alcohol-free primer',
  notes: 'Left outer corner sheds first. Keep it a little shorter next time.',
};

function repeatText(text, length) {
  return ''.padEnd(length, `${text} `).trim();
}

test('set detail', async ({page, signIn}) => {
  await signIn({clients: [{...CLIENT, lashSets: [{...LASH_SET, photoIndexes: [0, 1]}]}]});
  await openLastSet(page, 'Mara Vint');
  await captureScreen(page, 'set-detail');

  await getRadio(page, 'From behind').click();
  await captureScreen(page, 'set-detail-from-behind');

  await captureScreen(page, 'set-detail-fields', page.getByText('Duration'));

  await getButton(page, 'More').click();
  await captureScreen(page, 'set-detail-menu');

  await getButton(page, 'Share map').click();
  await captureScreen(page, 'set-detail-share');
});

test('set detail with a reaction, and its move', async ({page, signIn}) => {
  const lashSet = {...LASH_SET, products: 'Gel pads', reactionDetails: 'Both lids were swollen the next morning.'};
  await signIn({clients: [{...CLIENT, lashSets: [lashSet]}, {name: 'Hana Sato'}]});
  await openLastSet(page, 'Mara Vint');
  await captureScreen(page, 'set-detail-reaction');

  await getButton(page, 'More').click();
  await getButton(page, 'Move to another client').click();
  await captureScreen(page, 'set-move-picker');

  await getButton(page, /^Hana Sato/).click();
  await captureScreen(page, 'set-move-confirmation');
});

test('set detail with different eyes', async ({page, signIn}) => {
  const zones = LASH_SET.map.zones.map(zone => (zone.eye === 'L' && zone.index === 8 ? {...zone, lengthMm: 10} : zone));
  await signIn({clients: [{...CLIENT, lashSets: [{...LASH_SET, map: {...LASH_SET.map, zones}}]}]});
  await openLastSet(page, 'Mara Vint');
  await captureScreen(page, 'set-detail-different-eyes');
});

test('set with a lift and a tint from a concurrent edit', async ({page, signIn}) => {
  const lashSet = {...LASH_SET, lift: {shieldSize: 'M', liftingDurationMin: 9}, tint: {shade: 'Brown', durationMin: 6}};
  await signIn({clients: [{...CLIENT, allergyDetails: 'PPD', lashSets: [lashSet]}]});
  await openLastSet(page, 'Mara Vint');
  await captureScreen(page, 'set-detail-leftover-lift', page.getByRole('heading', {name: 'Lift'}));

  await getButton(page, 'Edit set').click();
  await captureScreen(page, 'set-editor-leftover-lift', page.getByRole('button', {name: 'Longer lifting time'}));
});

test('set detail without a map and with the longest text', async ({page, signIn}) => {
  const lashSet = {
    styleName: repeatText('Soft brown classic with longer outer corners', 80),
    glue: repeatText(LASH_SET.glue, 120),
    glueBatch: '8'.repeat(40),
    products: repeatText(LASH_SET.products, 500),
    notes: repeatText(LASH_SET.notes, 2000),
  };
  await signIn({clients: [{name: repeatText('Alexandria Featherstonehaugh', 80), lashSets: [lashSet]}]});
  await openLastSet(page, 'Alexandria');
  await captureScreen(page, 'set-detail-no-map');

  await captureScreen(page, 'set-detail-longest', getButton(page, /^Batch/));
});

test('set detail after a deletion on another device', async ({page, signIn, openSecondDevice}) => {
  await signIn({clients: [{...CLIENT, lashSets: [LASH_SET]}]});
  await openLastSet(page, 'Mara Vint');

  const secondPage = await openSecondDevice();
  await openLastSet(secondPage, 'Mara Vint');
  await getButton(secondPage, 'More').click();
  await getButton(secondPage, 'Delete set').click();
  await getButton(secondPage.getByRole('dialog', {name: 'Delete this set?'}), 'Delete set').click();

  await expect(page.getByText('This set is no longer here')).toBeVisible();
  await captureScreen(page, 'set-detail-deleted');
});

test('set detail after a failed read', async ({page, signIn}) => {
  await enableStorageInterruptions(page);
  await signIn(LONG_TIMELINE_SEED_DATA);
  const oldestSetRow = await scrollToOldestSet(page);
  await interruptStorage(page, {method: 'getMany'});
  await oldestSetRow.click();
  await expect(page.getByText('Couldn’t open this set')).toBeVisible();
  await captureScreen(page, 'set-detail-read-failed');
});

test('a tablet in landscape shows both eyes and the trays without scrolling', async ({page, signIn}) => {
  await signIn({clients: [{...CLIENT, lashSets: [{...LASH_SET, photoIndexes: [0, 1]}]}]});
  await openLastSet(page, 'Mara Vint');
  await emulateDevice(page, DEVICES.landscape);
  await expect(page.getByRole('img', {name: /^Left eye/})).toBeVisible();
  await expect(page.getByRole('heading', {name: 'Trays'})).toBeInViewport();
});
