import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Path} from 'react-native-svg';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp';
import {createMap, createStrokes, createZone, createZones} from '../../__tests__/fixtures';
import {applyPreset} from '../../presets';
import {drawStroke} from './touchEvents';

const STROKE_POINTS = [
  {x: 100, y: 100},
  {x: 120, y: 60},
  {x: 150, y: 40},
];
const FIVE_SECTION_MAP = createMap({zones: createZones([9, 9, 10, 12, 12, 13, 11, 11])});
const SAVED_MAP = {name: 'Soft fox', map: createMap({zones: [createZone({index: 8, lengthMm: 15})]})};

async function openMapEditor({map = null, type = 'classic', areaHeight = 450, ...appOptions} = {}) {
  const app = await renderApp({
    clients: [{name: 'Mara Vint', lashSets: [{date: '2026-09-14', map, type}]}],
    ...appOptions,
  });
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

/** Taps the control with each accessible name in turn, and lets the draft's write settle after each. */
async function tapControls(names) {
  for (const name of names) {
    await act(async () => fireEvent.press(screen.queryByLabelText(name) ?? getRadio(name)));
  }
}

/** @returns {string[]} The values of an eye's zones from the inner corner, such as "9 mm, D curl, 0.05 mm thick". */
function listZoneValues(eyeName) {
  const buttons = screen.getAllByLabelText(new RegExp(`^${eyeName}, zone`));
  return buttons.map(button => button.props.accessibilityLabel.split(', ').slice(2).join(', '));
}

function listLengths() {
  return ['Right eye', 'Left eye'].map(eyeName => listZoneValues(eyeName).map(parseFloat).join(' '));
}

async function drawOnRightEye() {
  await act(async () => drawStroke(screen.getByLabelText('Right eye drawing area'), STROKE_POINTS));
}

async function submitMapName(name) {
  fireEvent.changeText(await screen.findByLabelText('Map name'), name);
  await pressButton('Save');
}

describe('tap counts', () => {
  test('9-10-12-13-11 in D 0.05 on a volume set takes 9 taps', async () => {
    await openMapEditor({type: 'volume'});
    const taps = [
      '9 mm',
      '10 mm',
      '12 mm',
      '13 mm',
      '11 mm',
      'Next curl',
      'Next curl',
      'Decrease thickness',
      'Decrease thickness',
    ];
    await tapControls(taps);
    const expectedValues = [9, 9, 10, 12, 12, 13, 11, 11].map(lengthMm => `${lengthMm} mm, D curl, 0.05 mm thick`);
    expect(taps).toHaveLength(9);
    expect([listZoneValues('Right eye'), listZoneValues('Left eye')]).toEqual([expectedValues, expectedValues]);
  });

  test('the two outer zones 1 mm shorter on both eyes takes 3 taps', async () => {
    await openMapEditor({map: FIVE_SECTION_MAP});
    await tapControls([/^Right eye, zone 7/, '10 mm', '10 mm']);
    expect(listLengths()).toEqual(['9 9 10 12 12 13 10 10', '9 9 10 12 12 13 10 10']);
  });

  test('every zone 1 mm longer takes 3 taps', async () => {
    await openMapEditor({map: FIVE_SECTION_MAP});
    await tapControls(['All zones', 'Increase length', 'Increase length']);
    expect(listLengths()).toEqual(['10 10 11 13 13 14 12 12', '10 10 11 13 13 14 12 12']);
  });
});

describe('lengths', () => {
  test('one tap unlinks the eyes, so that zone R-8 alone becomes 13 mm', async () => {
    await openMapEditor();
    await tapControls(['Cat', 'Both eyes', /^Right eye, zone 8/, '13 mm']);
    expect(listLengths()).toEqual(['8 9 10 11 12 13 14 13', '8 9 10 11 12 13 14 12']);
  });

  test('a stepper is disabled at its limit', async () => {
    await openMapEditor({map: createMap({zones: createZones([18])})});
    expect(screen.getByLabelText('Increase length')).toBeDisabled();
  });

  test('a step gives haptic feedback', async () => {
    const haptics = {triggerSelection: jest.fn()};
    await openMapEditor({platform: {haptics}});
    await tapControls(['Next curl']);
    expect(haptics.triggerSelection).toHaveBeenCalledTimes(1);
  });

  test('copying an eye on a short screen shows the other eye', async () => {
    await openMapEditor({map: SAVED_MAP.map, areaHeight: 230});
    fireEvent.press(getRadio('Right eye'));
    await tapControls(['Copy right eye to left eye']);
    expect(getRadio('Left eye, zone 8, 15 mm, C curl, 0.07 mm thick')).toBeOnTheScreen();
  });

  test('a key press renders neither the header, the presets, the other keys nor the strokes', async () => {
    await openMapEditor({map: {...FIVE_SECTION_MAP, strokes: createStrokes(1)}});
    await tapControls(['6 mm']);
    // A view gets a new props object whenever it renders.
    const listProps = () => [
      ...['Done', 'My maps', 'Cat', 'Both eyes', 'Undo', '18 mm', 'Next curl'].map(
        name => screen.getByLabelText(name).props,
      ),
      listShapes().find(shape => shape.stroke === '#C2338A'),
    ];
    const previousProps = new Set(listProps());
    await tapControls(['7 mm']);
    expect(listProps().filter(props => !previousProps.has(props))).toHaveLength(0);
  });

  test('Undo reverts a preset', async () => {
    await openMapEditor();
    await tapControls(['Doll', 'Undo']);
    expect(getRadio('Right eye, zone 8, empty')).toBeOnTheScreen();
  });

  test('closing with changes asks first', async () => {
    await openMapEditor();
    await tapControls(['Doll']);
    await pressButton('Close');
    expect(await screen.findByText('Your changes to this lash map won’t be saved.')).toBeOnTheScreen();
  });
});

describe('layers', () => {
  test('edited layers are saved with the set', async () => {
    const {fakeApi} = await openMapEditor({map: applyPreset(null, 'doll', 'classic')});
    await tapControls(['Layers', 'Larger fans', '10D', 'Spikes', 'Edit Colour', 'Brown', 'Start further in']);
    await pressButton('Done');
    await pressButton('Save set');
    await waitFor(() => expect(fakeApi.listRecords('lashSet')).toHaveLength(2));
    expect(fakeApi.listRecords('lashSet')[1].map).toMatchObject({
      fanSize: 10,
      spikes: {count: 7, extraLengthMm: 3, curl: 'CC', thicknessMm: 0.07},
      accent: {color: 'brown', startIndex: 6, endIndex: 8},
    });
  });

  test('undoing the layer that is open returns to the list', async () => {
    await openMapEditor({map: FIVE_SECTION_MAP});
    await tapControls(['Layers', 'Edit Spikes', 'Undo']);
    expect(screen.getByRole('switch', {name: 'Spikes'})).not.toBeChecked();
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
    await drawOnRightEye();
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
    await drawOnRightEye();
    expect(screen.getByText('No room for more lines')).toBeOnTheScreen();
    expect(countStrokes()).toBe(100);
  });

  test('copying an eye says when its strokes exceed the limit', async () => {
    await openFreehand(51);
    await tapControls(['Copy right eye to left eye']);
    expect(screen.getByText('There wasn’t room to copy all the lines.')).toBeOnTheScreen();
  });
});

describe('saved maps', () => {
  test('with 200 maps, Save map is disabled and the limit is stated', async () => {
    const savedMaps = Array.from({length: 200}, (_, index) => ({name: `Map ${index}`, map: SAVED_MAP.map}));
    await openMapEditor({map: SAVED_MAP.map, savedMaps});
    await pressButton('My maps');
    expect(await screen.findByText('You can keep 200 maps. Delete one to save another.')).toBeOnTheScreen();
    expect(screen.getByText('Save map')).toBeDisabled();
  });

  test('the maps after the first 20 are listed on request', async () => {
    const savedMaps = Array.from({length: 21}, (_, index) => ({name: `Map ${index}`, map: SAVED_MAP.map}));
    await openMapEditor({savedMaps});
    await pressButton('My maps');
    expect(await screen.findAllByText(/^Map \d+$/)).toHaveLength(20);
    await pressButton('Show more maps');
    expect(screen.getAllByText(/^Map \d+$/)).toHaveLength(21);
  });

  test('choosing a saved map says when its strokes exceed the limit', async () => {
    const savedMap = {name: 'Soft fox', map: createMap({strokes: createStrokes(1, 3)})};
    await openMapEditor({map: createMap({strokes: createStrokes(100)}), savedMaps: [savedMap]});
    await pressButton('My maps');
    await pressButton('Soft fox');
    expect(screen.getByText('There wasn’t room for all of this map’s lines. Yours are kept.')).toBeOnTheScreen();
  });

  test('a name that is already used is refused', async () => {
    await openMapEditor({map: SAVED_MAP.map, savedMaps: [SAVED_MAP]});
    await pressButton('My maps');
    await pressButton('Save map');
    await submitMapName(' soft FOX ');
    expect(await screen.findByText('You already have a map with this name')).toBeOnTheScreen();
  });

  test('a name of only invisible characters is refused', async () => {
    await openMapEditor({map: SAVED_MAP.map});
    await pressButton('My maps');
    await pressButton('Save map');
    await submitMapName('\u200B');
    expect(await screen.findByText('Enter a name for this map')).toBeOnTheScreen();
  });

  test('a failed save is shown and keeps the name', async () => {
    const {fakeStorage} = await openMapEditor({map: SAVED_MAP.map});
    await pressButton('My maps');
    await pressButton('Save map');
    fakeStorage.failNextWrite();
    await submitMapName('Soft fox');
    expect(await screen.findByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Map name')).toHaveDisplayValue('Soft fox');
  });

  test('a saved map can be renamed', async () => {
    const {fakeApi} = await openMapEditor({savedMaps: [SAVED_MAP]});
    await pressButton('My maps');
    await pressButton('Rename or delete Soft fox');
    await pressButton('Rename');
    await submitMapName('Sharp fox');
    await waitFor(() => expect(fakeApi.listRecords('savedMap')).toMatchObject([{name: 'Sharp fox'}]));
  });

  test('a saved map is deleted after confirmation', async () => {
    const {fakeApi} = await openMapEditor({savedMaps: [SAVED_MAP]});
    await pressButton('My maps');
    await pressButton('Rename or delete Soft fox');
    await pressButton('Delete');
    await pressButton('Delete map');
    await waitFor(() => expect(fakeApi.listRecords('savedMap')).toEqual([]));
  });
});
