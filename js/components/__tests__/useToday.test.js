import {act, renderHook} from '@testing-library/react-native';
import {createFakeAppState} from '../../../dev/fakes/appState.fake';
import {AppProvider} from '../../context';
import {useToday} from '../useToday';

function renderToday() {
  const appState = createFakeAppState();
  const wrapper = ({children}) => <AppProvider platform={{appState}}>{children}</AppProvider>;
  return {appState, ...renderHook(useToday, {wrapper})};
}

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-10T23:59:00')}));
afterEach(() => jest.useRealTimers());

test('changes at midnight', () => {
  const {result} = renderToday();

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe('2027-01-11');
});

test('catches up when the app returns to the foreground', () => {
  const {appState, result} = renderToday();
  act(() => appState.setState('background'));
  jest.setSystemTime(new Date('2027-01-13T09:00:00'));

  act(() => appState.setState('active'));

  expect(result.current).toBe('2027-01-13');
});
