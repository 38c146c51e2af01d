import {useEffect, useMemo, useState} from 'react';
import {useToast} from '../components/ToastProvider';
import {useExclusiveAction} from '../components/useExclusiveAction';
import {useAccount, usePlatform} from '../context';
import {strings} from '../strings';
import {buyPro, recoverPurchase, restorePro} from './purchases';

const ACTIONS = {buy: buyPro, restore: restorePro, verify: recoverPurchase};

/** @returns {import('./purchases').PurchaseServices} */
function usePurchaseServices() {
  const {billing} = usePlatform();
  const {api, store} = useAccount();
  return useMemo(() => ({billing, api, store}), [billing, api, store]);
}

/**
 * Verifies a paid but unverified purchase at launch, on reconnect, in the foreground and after an app store event.
 * A failed attempt shows nothing, because the next of those events repeats it.
 */
export function usePurchaseRecovery() {
  const {appState, connectivity} = usePlatform();
  const services = usePurchaseServices();

  useEffect(() => {
    // Attempts run in sequence, so simultaneous events verify a purchase once.
    let lastAttempt = recoverPurchase(services);
    function enqueueAttempt() {
      lastAttempt = lastAttempt.then(() => recoverPurchase(services));
    }

    const unsubscribers = [
      services.billing.subscribe(enqueueAttempt),
      connectivity.subscribe(isOnline => isOnline && enqueueAttempt()),
      appState.subscribe(state => state === 'active' && enqueueAttempt()),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [appState, connectivity, services]);
}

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

/**
 * Runs one billing action at a time.
 *
 * @param {(outcome: import('./purchases').PurchaseOutcome) => void} onComplete
 * @returns {{runningAction: keyof ACTIONS | null, runAction: (actionName: keyof ACTIONS) => Promise<void>}}
 */
export function usePurchaseActions(onComplete) {
  const services = usePurchaseServices();
  const [runningAction, setRunningAction] = useState(null);
  const {runExclusive} = useExclusiveAction();

  function runAction(actionName) {
    return runExclusive(async () => {
      setRunningAction(actionName);
      const outcome = await ACTIONS[actionName](services);
      setRunningAction(null);
      onComplete(outcome);
    });
  }

  return {runningAction, runAction};
}
