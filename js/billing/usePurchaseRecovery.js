import {useEffect} from 'react';
import {usePlatform} from '../context';
import {recoverPurchase} from './purchases';
import {usePurchaseServices} from './usePurchaseServices';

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
