import {AppState} from 'react-native';
import {appState} from '../appState';

test('reports each change of state', () => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [eventName, emitEvent] = AppState.addEventListener.mock.lastCall;

  emitEvent('background');

  expect(eventName).toBe('change');
  expect(listener).toHaveBeenCalledWith('background');
});

test('the returned function removes the subscription', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({remove});
  const unsubscribe = appState.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
