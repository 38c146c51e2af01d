import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Path} from 'react-native-svg';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp';
import {createMap, createStrokes, createZone} from '../../__tests__/fixtures';
import {drawStroke} from './touchEvents';

const STROKE_POINTS = [
  {x: 100, y: 100},
  {x: 120, y: 60},
  {x: 150, y: 40},
];
const SAVED_MAP = {name: 'Soft fox', map: createMap({zones: [createZone({index: 8, lengthMm: 15})]})};

async function openMapEditor({map = null, areaHeight = 450, ...appOptions} = {}) {
  const app = await renderApp({clients: [{name: 'Mara Vint', lashSets: [{map}]}], ...appOptions});
  await pressButton(/^Mara Vint/);
  await pressButton('Repeat last set');
  await pressButton('Edit map');
  await screen.findByRole('button', {name: 'Done'});
  fireEvent(getEyeArea(), 'layout', {nativeEvent: {layout: {width: 360, height: areaHeight}}});
  return app;
}

function getEyeArea() {
  return screen.getByLabelText('Lash map');
}

function getRadio(name) {
  return screen.getByRole('radio', {name});
}

function listShapes() {
  return getEyeArea()
    .findAllByType(Path)
    .map(node => node.props);
}

function countStrokes() {
  return listShapes().filter(shape => shape.stroke === '#C2338A').length;
}

function drawOnRightEye() {
  drawStroke(screen.getByLabelText('Right eye drawing area'), STROKE_POINTS);
}

async function submitMapName(name) {
  fireEvent.changeText(await screen.findByLabelText('Map name'), name);
  await pressButton('Save');
}

describe('zones', () => {
  test('a screen reader can select a zone and change it', async () => {
    await openMapEditor();
    fireEvent.press(getRadio('Left eye, zone 3, empty'));
    await pressButton('Increase length');
    expect(getRadio('Left eye, zone 3, 10 mm, C curl, 0.15 mm thick')).toBeChecked();
  });

  test('a stepper is disabled at its limit', async () => {
    await openMapEditor({map: createMap({zones: [createZone({index: 8, lengthMm: 18})]})});
    expect(screen.getByRole('button', {name: 'Increase length'})).toBeDisabled();
  });

  test('a step gives haptic feedback', async () => {
    const haptics = {triggerSelection: jest.fn()};
    await openMapEditor({platform: {haptics}});
    await pressButton('Next curl');
    expect(haptics.triggerSelection).toHaveBeenCalledTimes(1);
  });

  test('copying an eye on a short screen shows the other eye', async () => {
    await openMapEditor({map: SAVED_MAP.map, areaHeight: 230});
    await pressButton('Copy right eye to left eye');
    expect(getRadio('Left eye, zone 8, 15 mm, C curl, 0.07 mm thick')).toBeOnTheScreen();
  });

  test('Undo reverts a preset', async () => {
    await openMapEditor();
    fireEvent.press(getRadio('Doll'));
    await pressButton('Undo');
    expect(getRadio('Right eye, zone 8, empty')).toBeOnTheScreen();
  });

  test('closing with changes asks first', async () => {
    await openMapEditor();
    fireEvent.press(getRadio('Doll'));
    await pressButton('Close');
    expect(await screen.findByText('Your changes to this lash map won’t be saved.')).toBeOnTheScreen();
  });
});

describe('freehand', () => {
  async function openFreehand(strokeCount) {
    await openMapEditor({map: createMap({zones: [createZone()], strokes: createStrokes(strokeCount)})});
    fireEvent.press(getRadio('Freehand'));
  }

  test('drawing stroke 51 does not render the eyes or the 50 finished strokes again', async () => {
    await openFreehand(50);
    // A path gets a new props object whenever it renders.
    const previousShapes = new Set(listShapes());
    drawOnRightEye();
    expect(listShapes().filter(shape => !previousShapes.has(shape))).toHaveLength(1);
  });

  test('Undo restores the strokes after Clear', async () => {
    await openFreehand(2);
    await pressButton('Clear');
    expect(countStrokes()).toBe(0);
    await pressButton('Undo');
    expect(countStrokes()).toBe(2);
  });

  test('at the stroke limit the user is told and the strokes are kept', async () => {
    await openFreehand(99);
    drawOnRightEye();
    expect(screen.getByText('No room for more lines')).toBeOnTheScreen();
    expect(countStrokes()).toBe(100);
  });
});

describe('saved maps', () => {
  test('a name that is already used is refused', async () => {
    await openMapEditor({map: SAVED_MAP.map, savedMaps: [SAVED_MAP]});
    await pressButton('Save map');
    await submitMapName(' soft FOX ');
    expect(await screen.findByText('You already have a map with this name')).toBeOnTheScreen();
  });

  test('a failed save is shown and keeps the name', async () => {
    const {fakeStorage} = await openMapEditor({map: SAVED_MAP.map});
    await pressButton('Save map');
    fakeStorage.failNextWrite();
    await submitMapName('Soft fox');
    expect(await screen.findByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Map name')).toHaveDisplayValue('Soft fox');
  });

  test('a long press renames a saved map', async () => {
    const {fakeApi} = await openMapEditor({savedMaps: [SAVED_MAP]});
    fireEvent(await screen.findByLabelText('Soft fox'), 'longPress');
    await pressButton('Rename');
    await submitMapName('Sharp fox');
    await waitFor(() => expect(fakeApi.listRecords('savedMap')).toMatchObject([{name: 'Sharp fox'}]));
  });

  test('a long press deletes a saved map after confirmation', async () => {
    const {fakeApi} = await openMapEditor({savedMaps: [SAVED_MAP]});
    fireEvent(await screen.findByLabelText('Soft fox'), 'longPress');
    await pressButton('Delete');
    await pressButton('Delete map');
    await waitFor(() => expect(fakeApi.listRecords('savedMap')).toEqual([]));
  });
});
