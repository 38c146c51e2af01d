/**
 * @typedef {'activated' | 'canceled' | 'pending' | 'unverified' | 'offline' | 'unavailable' | 'failed' | 'timeout' |
 *   'invalidReceipt' | 'notApproved' | 'notSubscribed' | 'ownedByAnotherAccount'} PurchaseOutcome
 */

/**
 * @typedef {object} PurchaseServices
 * @property {import('../platform/billing').Billing} billing
 * @property {import('../Types').Api} api
 * @property {import('../Types').Store} store
 * @property {import('../Types').Platform['logger']} logger
 */

const QUERY_TIMEOUT_MS = 15_000;
// Long enough to add a card in the payment sheet. recoverPurchase verifies a purchase that completes later.
const PROMPT_TIMEOUT_MS = 300_000;

const OUTCOMES_BY_BILLING_ERROR = {
  canceled: 'canceled',
  network_error: 'offline',
  timeout: 'timeout',
  unavailable: 'unavailable',
};
const OUTCOMES_BY_API_ERROR = {
  invalid_receipt: 'invalidReceipt',
  purchase_owned_by_another_account: 'ownedByAnotherAccount',
};

function applyTimeout(promise, timeoutMs) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      reject(Object.assign(new Error(`The billing provider did not respond in ${timeoutMs} ms`), {code: 'timeout'}));
    }, timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}

async function verifyStatus({billing, api, store, logger}, {state, billingProvider, receipt}) {
  if (state !== 'purchased') {
    return state === 'pending' ? 'pending' : 'notSubscribed';
  }
  try {
    const proStatus = await api.verifyPurchase({billingProvider, receipt});
    await store.saveProStatus(proStatus);
    // Last, so that an interruption leaves the purchase unfinished and recoverPurchase verifies it again.
    await billing.finishPurchase();
    return proStatus.isPro ? 'activated' : 'notSubscribed';
  } catch (error) {
    logger.logError('verify purchase', error);
    return OUTCOMES_BY_API_ERROR[error.code] ?? 'unverified';
  }
}

/** Verifies the status with which a prompt of the app store ends. */
async function verifyPrompt(services, prompt) {
  try {
    return await verifyStatus(services, await applyTimeout(prompt, PROMPT_TIMEOUT_MS));
  } catch (error) {
    if (error.code !== 'canceled') {
      services.logger.logError('buy or restore', error);
    }
    return OUTCOMES_BY_BILLING_ERROR[error.code] ?? 'failed';
  }
}

/** Whether `outcome` leaves a payment that may still activate Pro. */
export function isUnfinished(outcome) {
  return outcome === 'pending' || outcome === 'unverified';
}

/**
 * @param {Pick<PurchaseServices, 'billing' | 'logger'>} services
 * @returns {Promise<{displayPrice: string} | {failure: 'offline' | 'unavailable'}>} Never rejects.
 */
export function loadProduct({billing, logger}) {
  return applyTimeout(billing.getProduct(), QUERY_TIMEOUT_MS).catch(error => {
    logger.logError('load product', error);
    return {failure: error.code === 'network_error' ? 'offline' : 'unavailable'};
  });
}

/**
 * Shows the payment sheet and has the server verify the purchase.
 *
 * @param {PurchaseServices} services
 * @returns {Promise<PurchaseOutcome>} Never rejects.
 */
export async function buyPro(services) {
  const {accountId} = services.store.getUser();
  const outcome = await verifyPrompt(services, services.billing.purchase(accountId));
  return outcome === 'notSubscribed' ? 'failed' : outcome;
}

/**
 * Has the server verify the subscription of the device's store account. Can prompt for that account's password.
 *
 * @param {PurchaseServices} services
 * @returns {Promise<PurchaseOutcome>} Never rejects.
 */
export function restorePro(services) {
  return verifyPrompt(services, services.billing.restore());
}

/**
 * Has the server verify a purchase that is paid but has not activated Pro. Never prompts.
 *
 * @param {PurchaseServices} services
 * @returns {Promise<PurchaseOutcome | null>} Null when the app store's status cannot be read. Never rejects.
 */
export function recoverPurchase(services) {
  return applyTimeout(services.billing.getStatus(), QUERY_TIMEOUT_MS).then(
    status => (status.isFinished && services.store.getUser().isPro ? 'activated' : verifyStatus(services, status)),
    error => {
      services.logger.logError('read purchase status', error);
      return null;
    },
  );
}
