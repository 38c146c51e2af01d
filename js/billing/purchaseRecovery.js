import {createStore} from 'zustand/vanilla';
import {createSyncScheduler} from '../sync/syncScheduler';
import {isUnfinished, recoverPurchase} from './purchases';

const FIRST_RETRY_DELAY_MS = 5000;

/** A result is reported only for a payment that is or was unfinished. The App Store does not report a decline. */
function getPaymentOutcome(previousOutcome, outcome) {
  if (isUnfinished(outcome)) {
    return outcome;
  }
  if (outcome === 'activated' || previousOutcome === null) {
    return null;
  }
  return outcome === 'notSubscribed' ? 'notApproved' : outcome;
}

/**
 * Follows a payment that has not activated Pro: at launch, on reconnect, in the foreground, after an app store event,
 * and with back-off for as long as it is unfinished. `paymentStore` holds its `outcome`, which is null without one.
 *
 * @param {{store: import('../Types').Store, api: import('../Types').Api, platform: import('../Types').Platform}} dependencies
 */
export function createPurchaseRecovery({store, api, platform}) {
  const {appState, billing, connectivity, logger} = platform;
  const paymentStore = createStore(() => ({outcome: null}));
  const scheduler = createSyncScheduler(checkPayment);
  let unsubscribeFunctions = [];

  async function checkPayment() {
    const outcome = await recoverPurchase({billing, api, store, logger});
    if (outcome) {
      paymentStore.setState(state => ({outcome: getPaymentOutcome(state.outcome, outcome)}));
    }
    return !isUnfinished(paymentStore.getState().outcome);
  }

  /** @param {import('./purchases').PurchaseOutcome} outcome The outcome of the user's Buy or Restore. */
  function reportOutcome(outcome) {
    if (isUnfinished(outcome)) {
      paymentStore.setState({outcome});
      scheduler.scheduleCycle(FIRST_RETRY_DELAY_MS);
    } else if (outcome === 'activated' || !isUnfinished(paymentStore.getState().outcome)) {
      paymentStore.setState({outcome: null});
    }
  }

  function start() {
    scheduler.requestCycle();
    unsubscribeFunctions = [
      billing.subscribe(scheduler.requestCycle),
      connectivity.subscribe(isOnline => isOnline && scheduler.requestCycle()),
      appState.subscribe(state => state === 'active' && scheduler.requestCycle()),
    ];
  }

  function stop() {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    scheduler.stop();
  }

  return {start, stop, paymentStore, reportOutcome, requestCheck: scheduler.requestCycle};
}
