import {render, screen} from '@testing-library/react-native';
import {applyPreset} from '../../lashMap/presets';
import {ThemeProvider} from '../../theme';
import {SetTimelineRow} from '../SetTimelineRow';

const CAT_SET = {date: '2026-12-06', styleName: 'Cat', type: 'classic', map: applyPreset(null, 'cat', 'classic')};

function renderRow(lashSet, previousSet) {
  render(
    <SetTimelineRow lashSet={lashSet} previousSet={previousSet} photos={[]} today="2027-01-10" onOpen={jest.fn()} />,
    {wrapper: ThemeProvider},
  );
}

test('shows the visit and its retention above the figures of the map', () => {
  renderRow({...CAT_SET, visitType: 'infill', retentionPercent: 60});

  expect(screen.getByText('6 Dec · Cat · Infill · 60% kept')).toBeOnTheScreen();
  expect(screen.getByText('8–14 · C, CC · 0.15')).toBeOnTheScreen();
});

test('shows a lift without the visit type that an earlier release stored', () => {
  renderRow({date: '2026-12-06', type: 'lift', visitType: 'full', lift: {shieldSize: 'M1'}});

  expect(screen.getByText('6 Dec · Lash lift')).toBeOnTheScreen();
  expect(screen.getByText('Shield M1')).toBeOnTheScreen();
});

test('shows the figures of the map beside a lift that a concurrent edit left', () => {
  renderRow({...CAT_SET, lift: {shieldSize: 'M1'}});

  expect(screen.getByText('8–14 · C, CC · 0.15 Shield M1')).toBeOnTheScreen();
});

test('marks a reaction', () => {
  renderRow({...CAT_SET, reactionDetails: 'Red lids'});

  expect(screen.getByText('Reacted')).toBeOnTheScreen();
});

test('marks a map that differs from the previous one', () => {
  renderRow(CAT_SET, {map: applyPreset(null, 'doll', 'classic')});

  expect(screen.getByText('Map changed')).toBeOnTheScreen();
});

test.each([
  ['has an equal map', {map: applyPreset(null, 'cat', 'classic')}],
  ['has no map', {map: null}],
  ['does not exist', undefined],
])('has no mark when the previous set %s', (_description, previousSet) => {
  renderRow(CAT_SET, previousSet);

  expect(screen.queryByText('Map changed')).toBeNull();
});
