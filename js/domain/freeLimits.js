import {LIMITS} from '../api/generated/constants';

function countRemaining(isPro, limit, usedCount) {
  // usedCount exceeds the limit after a subscription lapses.
  return isPro ? Infinity : Math.max(limit - usedCount, 0);
}

/**
 * @param {{isPro: boolean, clientCount: number}} usage `clientCount` excludes deleted clients.
 * @returns {number} How many more clients can be created; `Infinity` on Pro.
 */
export function countRemainingClients({isPro, clientCount}) {
  return countRemaining(isPro, LIMITS.freeClientCount, clientCount);
}

/**
 * @param {{isPro: boolean, setCount: number}} usage `setCount` is one client's sets, excluding deleted ones.
 * @returns {number} How many more sets can be created for that client; `Infinity` on Pro.
 */
export function countRemainingSets({isPro, setCount}) {
  return countRemaining(isPro, LIMITS.freeSetCountPerClient, setCount);
}
