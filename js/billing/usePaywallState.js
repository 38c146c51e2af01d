import {useEffect, useReducer, useState} from 'react';
import {usePlatform} from '../context';
import {usePaymentOutcome, usePurchaseActions} from './purchaseHooks';
import {isUnfinished, loadProduct} from './purchases';

/**
 * @typedef {object} ProductState
 * @property {boolean} isLoading
 * @property {string} [displayPrice]
 * @property {'offline' | 'unavailable'} [failure]
 * @property {() => void} reloadProduct
 */

/** @returns {ProductState} */
function useProduct() {
  const {billing, logger} = usePlatform();
  const [result, setResult] = useState(null);
  const [reloadCount, reloadProduct] = useReducer(count => count + 1, 0);

  useEffect(() => {
    let isCurrent = true;
    setResult(null);
    loadProduct({billing, logger}).then(nextResult => isCurrent && setResult(nextResult));
    return () => {
      isCurrent = false;
    };
  }, [billing, logger, reloadCount]);

  return {...result, isLoading: result === null, reloadProduct};
}

/**
 * `outcome` is what the Paywall has to explain, if anything: an unfinished payment, the last action's outcome, being
 * offline, or the product's failure. Connectivity is only a hint, so being offline disables no action.
 */
export function usePaywallState() {
  const {connectivity} = usePlatform();
  const paymentOutcome = usePaymentOutcome();
  const product = useProduct();
  const {reloadProduct} = product;
  const [isOnline, setIsOnline] = useState(true);
  const [actionOutcome, setActionOutcome] = useState(null);
  const {runningAction, runAction} = usePurchaseActions(outcome =>
    setActionOutcome(outcome === 'activated' ? null : outcome),
  );

  useEffect(
    () =>
      connectivity.subscribe(nextIsOnline => {
        setIsOnline(nextIsOnline);
        if (nextIsOnline) {
          setActionOutcome(outcome => (outcome === 'offline' ? null : outcome));
          reloadProduct();
        }
      }),
    [connectivity, reloadProduct],
  );

  const lastOutcome = isUnfinished(paymentOutcome) ? paymentOutcome : (actionOutcome ?? paymentOutcome);
  return {product, outcome: lastOutcome ?? (isOnline ? product.failure : 'offline'), runningAction, runAction};
}
