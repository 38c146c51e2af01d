/**
 * @typedef {'activated' | 'canceled' | 'pending' | 'unverified' | 'offline' | 'unavailable' | 'failed' | 'timeout' |
 *   'invalidReceipt' | 'notSubscribed' | 'ownedByAnotherAccount'} PurchaseOutcome
 */

/**
 * @typedef {object} PurchaseServices
 * @property {import('../platform/billing').Billing} billing
 * @property {{verifyPurchase: Function}} api
 * @property {{getUser: Function, saveProStatus: Function}} store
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

function getBillingErrorOutcome(error) {
  return OUTCOMES_BY_BILLING_ERROR[error.code] ?? 'failed';
}

async function verifyStatus({billing, api, store}, {state, billingProvider, receipt}) {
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
    return OUTCOMES_BY_API_ERROR[error.code] ?? 'unverified';
  }
}

/**
 * @param {import('../platform/billing').Billing} billing
 * @returns {Promise<{displayPrice: string} | {failure: 'offline' | 'unavailable'}>} Never rejects.
 */
export function loadProduct(billing) {
  return applyTimeout(billing.getProduct(), QUERY_TIMEOUT_MS).catch(error => ({
    failure: error.code === 'network_error' ? 'offline' : 'unavailable',
  }));
}

/**
 * @param {import('../platform/billing').Billing} billing
 * @returns {Promise<'pending' | 'unverified' | null>} The outcome of an earlier purchase that has not finished. Null
 *   when there is none, or when the status cannot be read.
 */
export async function findUnfinishedOutcome(billing) {
  const {state, isFinished} = await billing.getStatus().catch(() => ({state: 'none'}));
  if (state === 'pending') {
    return 'pending';
  }
  return state === 'purchased' && !isFinished ? 'unverified' : null;
}

/**
 * Shows the payment sheet and has the server verify the purchase.
 *
 * @param {PurchaseServices} services
 * @returns {Promise<PurchaseOutcome>} Never rejects.
 */
export async function buyPro(services) {
  const {accountId} = services.store.getUser();
  const outcome = await applyTimeout(services.billing.purchase(accountId), PROMPT_TIMEOUT_MS).then(
    status => verifyStatus(services, status),
    getBillingErrorOutcome,
  );
  return outcome === 'notSubscribed' ? 'failed' : outcome;
}

/**
 * Has the server verify the subscription of the device's store account. Can prompt for that account's password.
 *
 * @param {PurchaseServices} services
 * @returns {Promise<PurchaseOutcome>} Never rejects.
 */
export function restorePro(services) {
  return applyTimeout(services.billing.restore(), PROMPT_TIMEOUT_MS).then(
    status => verifyStatus(services, status),
    getBillingErrorOutcome,
  );
}

/**
 * Has the server verify a purchase that is paid but has not activated Pro. Never prompts.
 *
 * @param {PurchaseServices} services
 * @returns {Promise<PurchaseOutcome>} Never rejects.
 */
export function recoverPurchase(services) {
  return applyTimeout(services.billing.getStatus(), QUERY_TIMEOUT_MS).then(
    status => (status.isFinished && services.store.getUser().isPro ? 'activated' : verifyStatus(services, status)),
    () => 'unverified',
  );
}
