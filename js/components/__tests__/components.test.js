import {fireEvent, render, screen} from '@testing-library/react-native';
import {createFakeLogger, expectLoggedError} from '../../../dev/fakes/logger.fake';
import {ThemeProvider} from '../../theme';
import {Avatar} from '../Avatar';
import {ErrorBoundary} from '../ErrorBoundary';
import {Text} from '../Text';

function renderWithTheme(element) {
  render(element, {wrapper: ThemeProvider});
}

describe('Avatar', () => {
  test.each([
    ['Mara Vint', 'MV'],
    ['ana maría de la cruz', 'AC'],
    ['Zoë', 'Z'],
    ['🌸 Hana', '🌸H'],
  ])('shows the initials of %s as %s', (name, expectedInitials) => {
    renderWithTheme(<Avatar id="client-1" name={name} />);

    expect(screen.getByText(expectedInitials, {includeHiddenElements: true})).toBeOnTheScreen();
  });
});

describe('ErrorBoundary', () => {
  function renderFailingChild() {
    const Child = jest.fn(() => {
      throw new Error('Injected render failure');
    });
    expectLoggedError('render');
    renderWithTheme(
      <ErrorBoundary logger={createFakeLogger()}>
        <Child />
      </ErrorBoundary>,
    );
    return Child;
  }

  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  test('shows the crash screen when a child throws', () => {
    renderFailingChild();

    expect(screen.getByText('Something went wrong')).toBeVisible();
  });

  test('renders its children again after "Reopen Lashfolio"', () => {
    renderFailingChild().mockImplementation(() => <Text>Clients</Text>);

    fireEvent.press(screen.getByRole('button', {name: 'Reopen Lashfolio'}));

    expect(screen.getByText('Clients')).toBeVisible();
  });
});
