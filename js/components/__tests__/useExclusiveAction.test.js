import {act, renderHook} from '@testing-library/react-native';
import {useExclusiveAction} from '../useExclusiveAction';

test('a second action is skipped while the first is running', async () => {
  const {result} = renderHook(useExclusiveAction);
  const {runExclusive} = result.current;

  const results = await act(() => Promise.all([runExclusive(async () => 'first'), runExclusive(async () => 'second')]));

  expect(results).toEqual(['first', undefined]);
});

test('an action runs after the previous one failed', async () => {
  const {result} = renderHook(useExclusiveAction);
  const {runExclusive} = result.current;
  await act(() => expect(runExclusive(() => Promise.reject(new Error('disk full')))).rejects.toThrow('disk full'));

  expect(await act(() => runExclusive(async () => 'saved'))).toBe('saved');
});
