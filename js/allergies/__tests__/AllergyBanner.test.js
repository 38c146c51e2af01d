import {fireEvent, render, screen} from '@testing-library/react-native';
import {ThemeProvider} from '../../theme';
import {AllergyBanner} from '../AllergyBanner';

const LONG_DETAILS = `Latex. ${'Her eyes water easily. '.repeat(4)}Nickel. ${'Takes antihistamines. '.repeat(4)}Aloe`;

function createBanner(clientFields) {
  return <AllergyBanner client={{hasAllergy: true, ...clientFields}} />;
}

function renderBanner(clientFields) {
  render(createBanner(clientFields), {wrapper: ThemeProvider});
}

test('renders nothing for an unflagged client that kept its details', () => {
  renderBanner({hasAllergy: false, allergyDetails: 'Latex'});

  expect(screen.queryByText('Latex')).toBeNull();
});

test('tells the user to ask when a flagged client has no details', () => {
  renderBanner({allergyDetails: null});

  expect(screen.getByText('No details recorded. Ask before you start.')).toBeVisible();
});

test('shows the details that another device wrote', () => {
  renderBanner({allergyDetails: 'Gel pads', supersededValues: [{field: 'allergyDetails', value: 'Latex'}]});

  expect(screen.getByText('Gel pads\nLatex')).toBeVisible();
});

test('shows both ends of long details without a tap', () => {
  renderBanner({allergyDetails: LONG_DETAILS});

  expect(screen.getByText(/^Latex\. .* … .*Aloe$/)).toBeVisible();
});

test('shows long details whole after "Show all"', () => {
  renderBanner({allergyDetails: LONG_DETAILS});

  fireEvent.press(screen.getByText('Show all'));

  expect(screen.getByText(LONG_DETAILS)).toBeVisible();
});

test('expands when the details change', () => {
  renderBanner({allergyDetails: LONG_DETAILS});

  screen.rerender(createBanner({allergyDetails: LONG_DETAILS.replace('Nickel', 'Lanolin')}));

  expect(screen.getByText(/Lanolin/)).toBeVisible();
});

test('hides no line of details that are too short to expand', () => {
  const allergenNames = Array.from({length: 11}, (_, index) => `Allergen ${index}`);

  renderBanner({allergyDetails: allergenNames.join('\n')});

  expect(screen.getByText(allergenNames.join(' · '))).toBeVisible();
});

test('stays collapsed when a line is appended, so that the line needs no scrolling', () => {
  renderBanner({allergyDetails: LONG_DETAILS});

  screen.rerender(createBanner({allergyDetails: `${LONG_DETAILS}\nReacted to Onyx 7`}));

  expect(screen.getByText(/ … .*Reacted to Onyx 7$/)).toBeVisible();
});
