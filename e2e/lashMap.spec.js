import {readFile} from 'node:fs/promises';
import {applyPreset} from '../js/lashMap/presets';
import {DEVICES, emulateDevice} from './support/devices';
import {expect, getButton, test, waitUntilSynced} from './support/fixtures';
import {getRadio, getSwitch, openLastMap, openLastSet, openNewMap, tapZone} from './support/lashMap';

const NEW_CLIENT = {name: 'Mara Vint'};
const CLIENT_WITH_MAP = {name: 'Mara Vint', lashSets: [{map: applyPreset(null, 'cat', 'classic')}]};

async function readLengths(page, eyeName) {
  const zones = await page.getByRole('radiogroup', {name: eyeName}).getByRole('radio').all();
  const labels = await Promise.all(zones.map(zone => zone.getAttribute('aria-label')));
  return labels.map(label => parseFloat(label.split(', ')[2]));
}

async function saveMap(page, name) {
  await getButton(page, 'My maps').click();
  await getButton(page, 'Save map').click();
  await page.getByRole('textbox', {name: 'Map name'}).fill(name);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Saved to My maps')).toBeVisible();
}

test('ten steps 200 ms apart survive a reload, except at most the last', async ({page, signIn}) => {
  await signIn({clients: [NEW_CLIENT]});
  await openNewMap(page, 'Mara Vint');
  await getRadio(page, 'Cat').click();
  for (let stepIndex = 0; stepIndex < 10; stepIndex++) {
    await getButton(page, 'Increase length').click({delay: 200});
  }

  await page.reload();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Edit map').click();

  await expect(getRadio(page, /^Left eye, zone 1, (12.5|13) mm/)).toBeVisible();
});

test('a reopened map shows its preset on a small phone', async ({page, signIn}) => {
  await signIn({clients: [{name: 'Mara Vint', lashSets: [{map: applyPreset(null, 'open_eye', 'classic')}]}]});
  await emulateDevice(page, DEVICES.small);

  await openLastMap(page, 'Mara Vint');

  await expect(getRadio(page, 'Open eye')).toBeInViewport({ratio: 1});
});

test('a toast leaves the controls uncovered', async ({page, signIn}) => {
  await signIn({clients: [CLIENT_WITH_MAP]});
  await openLastMap(page, 'Mara Vint');
  await saveMap(page, 'House cat');

  const toastBox = await page.getByText('Saved to My maps').boundingBox();
  const undoBox = await getButton(page, 'Undo').boundingBox();

  expect(toastBox.y + toastBox.height).toBeLessThan(undoBox.y);
});

test('on an upright tablet the eyes do not move when a tray is added', async ({page, signIn}) => {
  await signIn({clients: [CLIENT_WITH_MAP]});
  await emulateDevice(page, DEVICES.tablet);
  await openLastMap(page, 'Mara Vint');
  await getRadio(page, 'Layers').click();
  const leftEye = page.getByText('Left eye', {exact: true}).last();
  const expectedBox = await leftEye.boundingBox();

  await getSwitch(page, 'Spikes').click();

  await expect(page.getByText('7 spikes', {exact: true})).toBeVisible();
  expect(await leftEye.boundingBox()).toEqual(expectedBox);
});

test('on an upright tablet a preset tile fills the zones', async ({page, signIn}) => {
  await signIn({clients: [NEW_CLIENT]});
  await emulateDevice(page, DEVICES.tablet);
  await openNewMap(page, 'Mara Vint');

  await getRadio(page, 'Cat').click();

  await expect(getRadio(page, 'Cat')).toBeChecked();
  expect(await readLengths(page, 'Left eye')).toEqual([8, 9, 10, 11, 12, 13, 14, 12]);
});

test('with large text the eye area keeps its size when the mode changes', async ({page, signIn}) => {
  await signIn({clients: [CLIENT_WITH_MAP]});
  await openLastMap(page, 'Mara Vint');
  await page.evaluate(() => window.emulateFontScale(2));
  await expect(getRadio(page, 'Left eye')).toBeVisible();
  const eyeArea = page.getByRole('group', {name: 'Lash map', exact: true});
  const expectedBox = await eyeArea.boundingBox();

  await getRadio(page, 'Freehand').click();

  await expect(getButton(page, 'Clear')).toBeVisible();
  expect(await eyeArea.boundingBox()).toEqual(expectedBox);
});

test('at 320 × 568 a zone of the second eye is edited without scrolling', async ({page, signIn}) => {
  await signIn({clients: [CLIENT_WITH_MAP]});
  await emulateDevice(page, DEVICES.small);
  await openLastMap(page, 'Mara Vint');
  await expect(getButton(page, 'Increase thickness')).toBeInViewport({ratio: 1});

  await getRadio(page, 'Right eye').click();
  await tapZone(page, 'Right eye, zone 3');
  await getButton(page, 'Next curl').click();

  await expect(getRadio(page, 'Right eye, zone 3, 10 mm, D curl, 0.15 mm thick')).toBeChecked();
});

test('at 320 × 568 the keys and steppers are at least 44 pt', async ({page, signIn}) => {
  await signIn({clients: [CLIENT_WITH_MAP]});
  await emulateDevice(page, DEVICES.small);
  await openLastMap(page, 'Mara Vint');

  for (const control of [getRadio(page, '6 mm'), getButton(page, 'Next curl'), getSwitch(page, 'All zones')]) {
    const {width, height} = await control.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  }
});

test('a saved map is available on another device', async ({page, signIn, openSecondDevice}) => {
  await signIn({clients: [CLIENT_WITH_MAP]});
  await openLastMap(page, 'Mara Vint');
  await saveMap(page, 'House cat');
  await page.reload();
  await waitUntilSynced(page);

  const secondPage = await openSecondDevice();
  await openNewMap(secondPage, 'Mara Vint');
  await getButton(secondPage, 'My maps').click();
  await getButton(secondPage, 'House cat').click();
  await expect(getRadio(secondPage, /^Left eye, zone 1, 8 mm/)).toBeVisible();

  expect(await readLengths(secondPage, 'Left eye')).toEqual([8, 9, 10, 11, 12, 13, 14, 12]);
});

test('Set detail shares the map as a PNG image', async ({page, signIn}) => {
  await signIn({clients: [CLIENT_WITH_MAP]});
  await openLastSet(page, 'Mara Vint');
  await getButton(page, 'More').click();
  await getButton(page, 'Share map').click();

  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Share image').click()]);

  expect(download.suggestedFilename()).toBe('Lash map.png');
  expect((await readFile(await download.path())).toString('ascii', 1, 4)).toBe('PNG');
});
