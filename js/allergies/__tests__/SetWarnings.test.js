import {render, screen} from '@testing-library/react-native';
import {ThemeProvider} from '../../theme';
import {FirstUseNotice, SetWarnings} from '../SetWarnings';

const NO_RECORDS = {lashSets: [], patchTests: []};

function renderWithTheme(element) {
  render(element, {wrapper: ThemeProvider});
}

test('an implied warning says why, and quotes the allergy details', () => {
  const client = {hasAllergy: true, allergyDetails: 'Cyanoacrylate'};

  renderWithTheme(<SetWarnings client={client} records={NO_RECORDS} lashSet={{type: 'classic'}} />);

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Extension glues contain cyanoacrylate, sensitive ones tooHer allergy details say “Cyanoacrylate”',
  );
});

test('a warning about another product of a brand names the product of the reaction', () => {
  const patchTests = [{id: 'test', date: '2026-09-14', result: 'reacted', productName: 'London Lash Lady Bond'}];
  const lashSet = {type: 'classic', products: 'London Lash lashes'};

  renderWithTheme(<SetWarnings client={{}} records={{lashSets: [], patchTests}} lashSet={lashSet} />);

  expect(screen.getByText('Reacted to London Lash Lady Bond in a patch test on 14 Sep 2026')).toBeVisible();
});

test('a set does not warn of its own reaction', () => {
  const lashSet = {id: 'set', date: '2026-09-14', type: 'classic', glue: 'Onyx 7', reactionDetails: 'Swelling'};

  renderWithTheme(<SetWarnings client={{}} records={{lashSets: [lashSet], patchTests: []}} lashSet={lashSet} />);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a glue outside the history is a first use', () => {
  const records = {lashSets: [{id: 'set', glue: 'Lady Bond'}], patchTests: []};

  renderWithTheme(<FirstUseNotice records={records} lashSet={{glue: 'Onyx 7'}} />);

  expect(screen.getByText('First time with Onyx 7')).toBeVisible();
});
