import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {Stepper} from '../Stepper';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderButton() {
  const onStep = jest.fn();
  const createStepper = props => (
    <Stepper label="Length" value="9" decreaseLabel="Decrease" increaseLabel="Increase" onStep={onStep} {...props} />
  );
  render(createStepper());
  return {
    button: screen.getByRole('button', {name: 'Increase'}),
    onStep,
    setProps: props => screen.rerender(createStepper(props)),
  };
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

test('a tap steps once', () => {
  const {button, onStep} = renderButton();
  fireEvent.press(button);
  advanceTime(1000);
  expect(onStep.mock.calls).toEqual([[1, {isRepeat: false}]]);
});

test('a held button repeats', () => {
  const {button, onStep} = renderButton();
  fireEvent(button, 'longPress');
  advanceTime(300);
  expect(onStep.mock.calls).toEqual([
    [1, {isRepeat: false}],
    [1, {isRepeat: true}],
    [1, {isRepeat: true}],
  ]);
});

test('the repeat ends on release', () => {
  const {button, onStep} = renderButton();
  fireEvent(button, 'longPress');
  fireEvent(button, 'pressOut');
  advanceTime(1000);
  expect(onStep).toHaveBeenCalledTimes(1);
});

test('the repeat ends at the limit and does not resume when the button is enabled again', () => {
  const {button, onStep, setProps} = renderButton();
  fireEvent(button, 'longPress');
  setProps({canIncrease: false});
  advanceTime(1000);
  setProps({canIncrease: true});
  advanceTime(1000);
  expect(onStep).toHaveBeenCalledTimes(1);
});

test('the screen reader speaks the value after a step', () => {
  const {button, setProps} = renderButton();
  fireEvent.press(button);
  setProps({value: '9.5'});
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('9.5');
});
