import {getWedgeColor} from '../wedgeShapes';

const SELECTION = {zoneId: {eye: 'R', index: 3}, scope: 'bothEyes'};

test.each([
  ['the selected zone is highlighted', {eye: 'R', index: 3}, '#8FDEDA'],
  ['another zone in the scope is tinted', {eye: 'L', index: 3}, '#CDEDEA'],
  ['a zone outside the scope keeps its color', {eye: 'L', index: 4}, '#F1DFD4'],
])('%s', (_description, zoneId, expectedColor) => {
  expect(getWedgeColor(zoneId, SELECTION)).toBe(expectedColor);
});
