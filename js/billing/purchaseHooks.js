import {useState} from 'react';
import {useStore} from 'zustand';
import {useToast} from '../components/ToastProvider';
import {useExclusiveAction} from '../components/useExclusiveAction';
import {useAccount, usePlatform} from '../context';
import {strings} from '../strings';
import {buyPro, isUnfinished, restorePro} from './purchases';

/** @typedef {'buy' | 'restore' | 'verify'} ActionName */

const STORE_ACTIONS = {buy: buyPro, restore: restorePro};

/** @returns {() => Promise<void>} Opens the app store's subscription page, or shows a toast when that fails. */
export function useManageSubscription() {
  const {billing, logger} = usePlatform();
  const showToast = useToast();
  return () =>
    billing.manage().catch(error => {
      logger.logError('manage subscription', error);
      showToast(strings.billing.plan.manageFailed);
    });
}

/** @returns {import('./purchases').PurchaseOutcome | null} The state of a payment that has not activated Pro. */
export function usePaymentOutcome() {
  return useStore(useAccount().purchaseRecovery.paymentStore, state => state.outcome);
}

/**
 * Runs one billing action at a time.
 *
 * @param {(outcome: import('./purchases').PurchaseOutcome | null) => void} onComplete Receives null for an outcome
 *   that `usePaymentOutcome` reports.
 * @returns {{runningAction: ActionName | null, runAction: (actionName: ActionName) => Promise<void>}}
 */
export function usePurchaseActions(onComplete) {
  const {billing, logger} = usePlatform();
  const {api, store, purchaseRecovery} = useAccount();
  const {runExclusive} = useExclusiveAction();
  const [runningAction, setRunningAction] = useState(null);

  async function performAction(actionName) {
    if (actionName === 'verify') {
      await purchaseRecovery.requestCheck();
      return null;
    }
    const outcome = await STORE_ACTIONS[actionName]({billing, api, store, logger});
    purchaseRecovery.reportOutcome(outcome);
    return isUnfinished(outcome) ? null : outcome;
  }

  function runAction(actionName) {
    return runExclusive(async () => {
      setRunningAction(actionName);
      onComplete(await performAction(actionName));
      setRunningAction(null);
    });
  }

  return {runningAction, runAction};
}
