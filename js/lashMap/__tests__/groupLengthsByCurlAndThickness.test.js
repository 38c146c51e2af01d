import {groupLengthsByCurlAndThickness} from '../groupLengthsByCurlAndThickness';
import {applyPreset} from '../presets';
import {createZone} from './fixtures';

test('lists each length once for its curl, in numeric order', () => {
  expect(groupLengthsByCurlAndThickness(applyPreset(null, 'cat', 'hybrid').zones)).toEqual([
    {label: 'C · 0.07', value: '8, 9, 12 mm'},
    {label: 'CC · 0.07', value: '10, 11, 12, 13, 14 mm'},
  ]);
});

test('lists a curl from a newer release as stored', () => {
  expect(groupLengthsByCurlAndThickness([createZone({curl: 'LC'})])).toEqual([{label: 'LC · 0.07', value: '10 mm'}]);
});

test('separates the thicknesses of one curl', () => {
  const zones = [createZone({thicknessMm: 0.2}), createZone({index: 2, lengthMm: 11.5, thicknessMm: 0.05})];
  expect(groupLengthsByCurlAndThickness(zones)).toEqual([
    {label: 'C · 0.05', value: '11.5 mm'},
    {label: 'C · 0.20', value: '10 mm'},
  ]);
});
