import {setTimeout} from 'node:timers/promises';

const TIMEOUT_MS = 30000;

/** Polls `isConditionMet`, after letting the timers that are already due run. */
export async function waitUntil(description, isConditionMet) {
  const deadline = Date.now() + TIMEOUT_MS;
  do {
    if (Date.now() > deadline) {
      throw new Error(`wait until ${description}: timeout after ${TIMEOUT_MS} ms`);
    }
    await setTimeout(1);
  } while (!isConditionMet());
}
