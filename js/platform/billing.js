import {requireNativeModule} from 'expo';
import {Platform} from 'react-native';

/**
 * The subscription as the device's app store reports it. Only the server decides whether it grants Pro.
 *
 * @typedef {object} PurchaseStatus
 * @property {'none' | 'pending' | 'purchased'} state The other properties are present when it is 'purchased'.
 * @property {'app_store' | 'google_play'} [billingProvider]
 * @property {string} [receipt] Apple's signed transaction or Google's purchase token.
 * @property {boolean} [isFinished] False until the server has verified the purchase.
 */

/**
 * A failed call rejects with an error whose `code` is 'canceled', 'unavailable', 'network_error', 'timeout' or 'failed'.
 *
 * @typedef {object} Billing
 * @property {() => Promise<{displayPrice: string}>} getProduct Reads the localized monthly price.
 * @property {(accountId: string) => Promise<PurchaseStatus>} purchase Shows the payment sheet.
 * @property {() => Promise<PurchaseStatus>} restore Can ask for the store password, so it runs only after a tap.
 * @property {() => Promise<PurchaseStatus>} getStatus Never prompts.
 * @property {() => Promise<void>} finishPurchase Tells the app store that the server has verified the purchase.
 * @property {() => Promise<void>} manage Opens the app store's subscription page.
 * @property {(listener: () => void) => () => void} subscribe Reports renewals and approvals; returns the unsubscriber.
 */

const PRODUCT_ID = 'lashfolio_pro_monthly';

const nativeBilling = requireNativeModule('NativeBilling');

/**
 * Adapter for modules/native-billing.
 *
 * @type {Billing}
 */
export const billing = {
  getProduct: () => nativeBilling.getProduct(PRODUCT_ID),
  purchase: accountId => nativeBilling.purchase(PRODUCT_ID, accountId),
  restore: () => nativeBilling.restore(PRODUCT_ID),
  getStatus: () => nativeBilling.getStatus(PRODUCT_ID),
  manage: () => nativeBilling.manage(PRODUCT_ID),

  async finishPurchase() {
    // On Google Play the server acknowledges the purchase.
    if (Platform.OS === 'ios') {
      await nativeBilling.finishPurchase(PRODUCT_ID);
    }
  },

  subscribe(listener) {
    const subscription = nativeBilling.addListener('onPurchasesChanged', listener);
    return () => subscription.remove();
  },
};
