import {createSyncScheduler} from '../syncScheduler';

jest.useFakeTimers();

test('a cycle that rejects is repeated after the back-off', async () => {
  const runCycle = jest.fn().mockRejectedValueOnce(new Error('injected failure')).mockResolvedValue(true);

  await Promise.allSettled([createSyncScheduler(runCycle).requestCycle()]);
  await jest.advanceTimersByTimeAsync(1000);

  expect(runCycle).toHaveBeenCalledTimes(2);
});
