import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {StepButton} from '../partials/StepButton';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderButton() {
  const onStep = jest.fn();
  const createButton = isDisabled => (
    <StepButton icon="plus" label="Increase" isDisabled={isDisabled} onStep={onStep} />
  );
  render(createButton(false));
  return {
    button: screen.getByRole('button'),
    onStep,
    setDisabled: isDisabled => screen.rerender(createButton(isDisabled)),
  };
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

test('a tap steps once', () => {
  const {button, onStep} = renderButton();
  fireEvent.press(button);
  advanceTime(1000);
  expect(onStep.mock.calls).toEqual([[{isRepeat: false}]]);
});

test('a held button repeats', () => {
  const {button, onStep} = renderButton();
  fireEvent(button, 'longPress');
  advanceTime(300);
  expect(onStep.mock.calls).toEqual([[{isRepeat: false}], [{isRepeat: true}], [{isRepeat: true}]]);
});

test('the repeat ends on release', () => {
  const {button, onStep} = renderButton();
  fireEvent(button, 'longPress');
  fireEvent(button, 'pressOut');
  advanceTime(1000);
  expect(onStep).toHaveBeenCalledTimes(1);
});

test('the repeat ends at the limit and does not resume when the button is enabled again', () => {
  const {button, onStep, setDisabled} = renderButton();
  fireEvent(button, 'longPress');
  setDisabled(true);
  advanceTime(1000);
  setDisabled(false);
  advanceTime(1000);
  expect(onStep).toHaveBeenCalledTimes(1);
});
