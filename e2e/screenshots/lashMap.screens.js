import {applyPreset} from '../../js/lashMap/presets';
import {captureScreen} from '../support/captureScreen';
import {getButton, test} from '../support/fixtures';
import {drawStroke, getRadio, openLastMap, openNewMap, tapZone} from '../support/lashMap';

const LONG_PRESS_MS = 1500;

function createArcPoints({centerX, centerY, radius, startAngle, sweepAngle}) {
  return Array.from({length: 25}, (_, pointIndex) => {
    const angle = startAngle + (sweepAngle * pointIndex) / 24;
    return [(centerX + radius * Math.cos(angle)) / 360, (centerY + radius * Math.sin(angle)) / 210];
  });
}

test('map editor zones', async ({page, signIn}) => {
  await signIn({clients: [{name: 'Mara Vint', lashSets: [{type: 'hybrid'}]}]});
  await openNewMap(page, 'Mara Vint');
  await captureScreen(page, 'map-editor-empty');

  await getRadio(page, 'Cat').click();
  await getButton(page, 'Increase length').dblclick();
  await captureScreen(page, 'map-editor-zones');

  await tapZone(page, 'Right eye, zone 6');
  await getButton(page, 'Increase length').click({delay: LONG_PRESS_MS});
  await getButton(page, 'Increase thickness').click({delay: LONG_PRESS_MS});
  await getRadio(page, 'All zones').click();
  await getButton(page, 'Increase length').click();
  await captureScreen(page, 'map-editor-mixed-thickness');

  await getButton(page, 'Close').click();
  await captureScreen(page, 'map-editor-discard');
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

test('saved maps', async ({page, signIn}) => {
  const savedMaps = [{name: 'Soft fox', map: applyPreset(null, 'squirrel', 'volume')}];
  await signIn({clients: [{name: 'Mara Vint'}], savedMaps});
  await openNewMap(page, 'Mara Vint');
  await getRadio(page, 'Soft fox').click();
  await getButton(page, 'Save map').click();
  await captureScreen(page, 'saved-map-name');

  await getButton(page, 'Cancel').click();
  await getRadio(page, 'Soft fox').click({delay: LONG_PRESS_MS});
  await captureScreen(page, 'saved-map-menu');

  await getButton(page, 'Delete').click();
  await captureScreen(page, 'saved-map-delete');
});
