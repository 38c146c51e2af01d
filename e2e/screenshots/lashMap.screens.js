import {ALL_LAYERS} from '../../js/lashMap/__tests__/fixtures';
import {applyPreset} from '../../js/lashMap/presets';
import {captureScreen} from '../support/captureScreen';
import {getButton, test} from '../support/fixtures';
import {drawStroke, getRadio, getSwitch, openLastMap, openLastSet, openNewMap, tapZone} from '../support/lashMap';

const LONG_PRESS_MS = 1500;

function createArcPoints({centerX, centerY, radius, startAngle, sweepAngle}) {
  return Array.from({length: 25}, (_, pointIndex) => {
    const angle = startAngle + (sweepAngle * pointIndex) / 24;
    return [(centerX + radius * Math.cos(angle)) / 360, (centerY + radius * Math.sin(angle)) / 210];
  });
}

test('map editor lengths', async ({page, signIn}) => {
  await signIn({clients: [{name: 'Mara Vint', lashSets: [{type: 'volume'}]}]});
  await openLastMap(page, 'Mara Vint');
  await captureScreen(page, 'map-editor-empty');

  for (const lengthMm of [9, 10, 12, 13, 11]) {
    await getRadio(page, `${lengthMm} mm`).click();
  }
  await getButton(page, 'Next curl').dblclick();
  await getButton(page, 'Decrease thickness').dblclick();
  await tapZone(page, 'Right eye, zone 6');
  await captureScreen(page, 'map-editor-lengths');

  await getSwitch(page, 'Both eyes').click();
  await getButton(page, 'Increase length').click({delay: LONG_PRESS_MS});
  await getButton(page, 'Increase thickness').click({delay: LONG_PRESS_MS});
  await getSwitch(page, 'All zones').click();
  await getButton(page, 'Increase length').click();
  await captureScreen(page, 'map-editor-mixed-thickness');

  await getButton(page, 'Close').click();
  await captureScreen(page, 'map-editor-discard');
});

test('map editor layers', async ({page, signIn}) => {
  await signIn({clients: [{name: 'Mara Vint', lashSets: [{type: 'hybrid'}]}]});
  await openLastMap(page, 'Mara Vint');
  await getRadio(page, 'Squirrel').click();
  await getRadio(page, 'Layers').click();
  await getSwitch(page, 'Spikes').click();
  await captureScreen(page, 'map-editor-layers');

  for (const [controlName, screenName] of [
    [/^Edit 7 spikes/, 'spikes'],
    [/^Edit Classics/, 'classics'],
    ['Edit Colour', 'colour'],
    ['Edit Bottom lashes', 'bottom'],
  ]) {
    await getButton(page, controlName).click();
    await captureScreen(page, `map-editor-${screenName}`);
    await getButton(page, 'Back to layers').click();
  }
  await getRadio(page, 'Larger fans').click();
  await captureScreen(page, 'map-editor-fans');
  await getRadio(page, '12D').click();
  await captureScreen(page, 'map-editor-all-layers');
});

test('map editor freehand', async ({page, signIn}) => {
  await signIn({clients: [{name: 'Mara Vint', lashSets: [{map: applyPreset(null, 'cat', 'hybrid')}]}]});
  await openLastMap(page, 'Mara Vint');
  await getRadio(page, 'Freehand').click();
  for (const centerX of [50, 90]) {
    const spikePoints = createArcPoints({centerX, centerY: 70, radius: 130, startAngle: 0.43, sweepAngle: -0.48});
    await drawStroke(page, 'Right eye', spikePoints);
  }
  await getRadio(page, 'Purple').click();
  const circlePoints = createArcPoints({centerX: 292, centerY: 142, radius: 28, startAngle: -1.2, sweepAngle: 6.1});
  await drawStroke(page, 'Left eye', circlePoints);
  await captureScreen(page, 'map-editor-freehand');
});

test('map editor at the stroke limit', async ({page, signIn}) => {
  const strokes = Array.from({length: 100}, (_, index) => ({color: '#0B8A8A', width: 3, points: [[index / 100, 0.3]]}));
  await signIn({clients: [{name: 'Mara Vint', lashSets: [{map: applyPreset({strokes}, 'doll', 'volume')}]}]});
  await openLastMap(page, 'Mara Vint');
  await getRadio(page, 'Freehand').click();
  await captureScreen(page, 'map-editor-stroke-limit');
});

test('every layer in both views', async ({page, signIn}) => {
  const map = {...applyPreset(null, 'doll', 'hybrid'), ...ALL_LAYERS};
  await signIn({clients: [{name: 'Mara Vint', lashSets: [{type: 'hybrid', map}]}]});
  await openLastSet(page, 'Mara Vint');
  await captureScreen(page, 'map-layers-facing');

  await getRadio(page, 'From behind').click();
  await captureScreen(page, 'map-layers-from-behind');
});

test('no saved maps', async ({page, signIn}) => {
  await signIn({clients: [{name: 'Mara Vint'}]});
  await openNewMap(page, 'Mara Vint');
  await getButton(page, 'My maps').click();
  await captureScreen(page, 'saved-maps-empty');
});

test('saved maps', async ({page, signIn}) => {
  const spikes = {count: 7, extraLengthMm: 3, curl: 'D', thicknessMm: 0.07};
  const savedMaps = [
    {name: 'Soft fox', map: {...applyPreset(null, 'squirrel', 'volume'), fanSize: 5}},
    {name: 'Wispy cat for hooded eyes, long spikes', map: {...applyPreset(null, 'cat', 'hybrid'), spikes}},
  ];
  await signIn({clients: [{name: 'Mara Vint'}], savedMaps});
  await openNewMap(page, 'Mara Vint');
  await getButton(page, 'My maps').click();
  await getButton(page, 'Soft fox').click();
  await getButton(page, 'My maps').click();
  await captureScreen(page, 'saved-maps');

  await getButton(page, 'Save map').click();
  await captureScreen(page, 'saved-map-name');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'My maps').click();
  await getButton(page, 'Rename or delete Soft fox').click();
  await captureScreen(page, 'saved-map-menu');

  await getButton(page, 'Delete').click();
  await captureScreen(page, 'saved-map-delete');
});
