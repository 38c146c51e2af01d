import {act, renderHook} from '@testing-library/react-native';
import {AppProvider} from '../../context';
import {useSingleWrite} from '../useSingleWrite';

function renderSingleWrite() {
  const platform = {haptics: {triggerSuccess() {}}};
  const wrapper = ({children}) => <AppProvider platform={platform}>{children}</AppProvider>;
  const {result} = renderHook(useSingleWrite, {wrapper});
  const onSuccess = jest.fn();
  return {result, onSuccess, runWrite: writeRecord => act(() => result.current.runWrite(writeRecord, onSuccess))};
}

test('a write is skipped after the previous one succeeded', async () => {
  const {runWrite, onSuccess} = renderSingleWrite();
  await runWrite(async () => 'first');

  await runWrite(async () => 'second');

  expect(onSuccess.mock.calls).toEqual([['first']]);
});

test('a write runs after the previous one failed', async () => {
  const {runWrite, onSuccess} = renderSingleWrite();
  await runWrite(() => Promise.reject(new Error('disk full')));

  await runWrite(async () => 'second');

  expect(onSuccess.mock.calls).toEqual([['second']]);
});

test('a new write clears the error of the previous one', async () => {
  const {runWrite, result} = renderSingleWrite();
  await runWrite(() => Promise.reject(new Error('disk full')));
  expect(result.current.writeError).toMatch(/^Couldn’t save on this phone/);

  await runWrite(async () => 'second');

  expect(result.current.writeError).toBeNull();
});
