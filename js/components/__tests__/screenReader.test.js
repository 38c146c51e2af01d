import {render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {ThemeProvider} from '../../theme';
import {Field} from '../Field';
import {Notice} from '../Notice';
import {OverlayHost} from '../OverlayHost';
import {Sheet} from '../Sheet';
import {Text} from '../Text';

function renderWithTheme(element) {
  render(element, {wrapper: ThemeProvider});
}

describe('the screen behind a sheet', () => {
  function createScreen(sheet) {
    return (
      <OverlayHost>
        <Text>Mara Vint</Text>
        {sheet}
      </OverlayHost>
    );
  }

  beforeEach(() => {
    jest.useFakeTimers();
    renderWithTheme(createScreen(<Sheet isVisible title="Delete?" />));
  });

  afterEach(() => jest.useRealTimers());

  test('is hidden while the sheet is open', () => {
    expect(screen.queryByText('Mara Vint')).toBeNull();
  });

  test('is reachable after the sheet closes', () => {
    screen.rerender(createScreen(<Sheet isVisible={false} title="Delete?" />));

    expect(screen.getByText('Mara Vint')).toBeOnTheScreen();
  });

  test('is reachable after an open sheet unmounts', () => {
    screen.rerender(createScreen(null));

    expect(screen.getByText('Mara Vint')).toBeOnTheScreen();
  });
});

describe('announcements', () => {
  beforeEach(() => jest.clearAllMocks());

  test('a field announces its error', () => {
    renderWithTheme(<Field label="Email" error="Enter a valid email." />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a valid email.');
  });

  test('an error notice announces its message', () => {
    renderWithTheme(<Notice message="Couldn’t save." />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Couldn’t save.');
  });

  test('a notice announces its title with its message, once', () => {
    renderWithTheme(<Notice title="Payment failed" message="You weren’t charged." />);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Payment failed. You weren’t charged.']]);
  });

  test('a neutral notice announces nothing', () => {
    renderWithTheme(<Notice tone="neutral" message="Allergies not checked" />);

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});
