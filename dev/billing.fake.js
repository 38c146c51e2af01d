import {createEmitter} from '../js/utilities/createEmitter';
import {createId} from '../js/utilities/createId';

const DISPLAY_PRICE = '£4.99';

/**
 * What the next calls do. 'success' and 'pending' resolve, 'no_response' never settles, and any other value is the
 * `code` of the rejection.
 *
 * @typedef {'success' | 'pending' | 'no_response' | 'canceled' | 'failed' | 'timeout' | 'network_error' | 'unavailable'} FakeResponse
 */

async function simulateResponse(response) {
  if (response === 'no_response') {
    await new Promise(() => {});
  }
  if (response !== 'success' && response !== 'pending') {
    throw Object.assign(new Error(`Fake billing response: ${response}`), {code: response});
  }
}

/**
 * Creates an in-memory `Billing` with functions that control it. The dev server accepts its receipts.
 *
 * @param {(status: import('../js/platform/billing').PurchaseStatus) => void} [onStatusChange]
 */
export function createFakeBilling(onStatusChange) {
  const emitter = createEmitter();
  const responses = {getProduct: 'success', purchase: 'success', restore: 'success', manage: 'success'};
  let status = {state: 'none'};

  function saveStatus(nextStatus) {
    status = nextStatus;
    onStatusChange?.(status);
  }

  function emitStatus(nextStatus) {
    saveStatus(nextStatus);
    emitter.emit();
  }

  function createPurchase() {
    return {state: 'purchased', billingProvider: 'app_store', receipt: `dev:active:${createId()}`, isFinished: false};
  }

  return {
    async getProduct() {
      await simulateResponse(responses.getProduct);
      return {displayPrice: DISPLAY_PRICE};
    },
    async purchase() {
      await simulateResponse(responses.purchase);
      saveStatus(responses.purchase === 'pending' ? {state: 'pending'} : createPurchase());
      return status;
    },
    async restore() {
      await simulateResponse(responses.restore);
      return status;
    },
    getStatus: async () => status,
    finishPurchase: async () => saveStatus({...status, isFinished: true}),
    manage: () => simulateResponse(responses.manage),
    subscribe: emitter.subscribe,

    /**
     * @param {keyof responses} functionName
     * @param {FakeResponse} response
     */
    setResponse(functionName, response) {
      responses[functionName] = response;
    },
    /** Replaces the status and notifies the subscribers, as an app store event does. */
    emitStatus,
    /** Completes a purchase outside the app, as the approval of a pending payment does. */
    approvePurchase: () => emitStatus(createPurchase()),
    expirePurchase: () =>
      emitStatus({...status, receipt: status.receipt.replace(':active:', ':expired:'), isFinished: false}),
  };
}
