import {BackHandler} from 'react-native';
import {backButton} from '../backButton';

const remove = jest.fn();
jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({remove});

test('an intercepted press reaches the listener and nothing else', () => {
  const listener = jest.fn();
  backButton.interceptPresses(listener);
  const [, handlePress] = BackHandler.addEventListener.mock.lastCall;

  const isHandled = handlePress();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(isHandled).toBe(true);
});

test('the returned function ends the interception', () => {
  const stopIntercepting = backButton.interceptPresses(jest.fn());

  stopIntercepting();

  expect(remove).toHaveBeenCalledTimes(1);
});
