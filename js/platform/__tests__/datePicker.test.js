import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {DateDialog} from '../datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

function createDialog(props) {
  return <DateDialog value={new Date(2026, 8, 14)} onSelect={() => {}} onDismiss={() => {}} {...props} />;
}

beforeEach(() => jest.clearAllMocks());

test('a render with new props does not reopen the Android dialog', () => {
  render(createDialog());

  screen.rerender(createDialog());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('the selected date goes to onSelect', () => {
  const onSelect = jest.fn();
  render(createDialog({onSelect}));
  const [{onValueChange}] = DateTimePickerAndroid.open.mock.lastCall;

  onValueChange({nativeEvent: {}}, new Date(2026, 8, 1));

  expect(onSelect).toHaveBeenCalledWith(new Date(2026, 8, 1));
});

test('unmounting closes the Android dialog', () => {
  render(createDialog());

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
