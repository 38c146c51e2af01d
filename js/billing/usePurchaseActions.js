import {useRef, useState} from 'react';
import {buyPro, recoverPurchase, restorePro} from './purchases';
import {usePurchaseServices} from './usePurchaseServices';

const ACTIONS = {buy: buyPro, restore: restorePro, verify: recoverPurchase};

/**
 * Runs one billing action at a time.
 *
 * @param {(outcome: import('./purchases').PurchaseOutcome) => void} onComplete
 * @returns {{runningAction: keyof ACTIONS | null, runAction: (actionName: keyof ACTIONS) => Promise<void>}}
 */
export function usePurchaseActions(onComplete) {
  const services = usePurchaseServices();
  const [runningAction, setRunningAction] = useState(null);
  // State changes only on the next render, which is too late to ignore the second tap of a double tap.
  const isRunningRef = useRef(false);

  async function runAction(actionName) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setRunningAction(actionName);
    const outcome = await ACTIONS[actionName](services);
    isRunningRef.current = false;
    setRunningAction(null);
    onComplete(outcome);
  }

  return {runningAction, runAction};
}
