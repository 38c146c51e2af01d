import {applyPreset} from '../presets';
import {listTrays} from '../trays';
import {ALL_LAYERS, createMap, createZone, createZones} from './fixtures';

const FIVE_SECTION_ZONES = createZones([9, 9, 10, 12, 12, 13, 11, 11], {curl: 'D', thicknessMm: 0.05});

function listRows(map) {
  return listTrays(map).flatMap(({name, groups}) => groups.map(({label, value}) => [name, label, value]));
}

test('lists each length once for its curl, in numeric order', () => {
  expect(listRows(applyPreset(null, 'cat', 'hybrid'))).toEqual([
    ['Lashes', 'C · 0.07', '8, 9, 12'],
    ['Lashes', 'CC · 0.07', '10, 11, 12, 13, 14'],
  ]);
});

test('lists a curl from a newer release as stored', () => {
  expect(listRows(createMap({zones: [createZone({curl: 'LC'})]}))).toEqual([['Lashes', 'LC · 0.07', '10']]);
});

test('separates the thicknesses of one curl', () => {
  const zones = [createZone({thicknessMm: 0.2}), createZone({index: 2, lengthMm: 11.5, thicknessMm: 0.05})];
  expect(listRows(createMap({zones}))).toEqual([
    ['Lashes', 'C · 0.05', '11.5'],
    ['Lashes', 'C · 0.20', '10'],
  ]);
});

test('lists each layer with its own lashes', () => {
  expect(listRows(createMap({zones: FIVE_SECTION_ZONES, ...ALL_LAYERS}))).toEqual([
    ['4D fans', 'D · 0.05', '9, 10, 12, 13'],
    ['Purple 4D', 'D · 0.05', '11'],
    ['Classics', 'D · 0.15', '9, 10, 11, 12, 13'],
    ['7 spikes', 'D · 0.07', '12, 13, 14, 15, 16'],
    ['Bottom', 'B · 0.10', '6'],
  ]);
});

test('a set that is brown throughout needs no other tray', () => {
  const map = createMap({zones: [createZone()], accent: {color: 'brown', startIndex: 1, endIndex: 8}});
  expect(listRows(map)).toEqual([['Brown', 'C · 0.07', '10']]);
});
