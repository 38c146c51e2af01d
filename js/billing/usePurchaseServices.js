import {useMemo} from 'react';
import {useAccount, usePlatform} from '../context';

/** @returns {import('./purchases').PurchaseServices} */
export function usePurchaseServices() {
  const {billing} = usePlatform();
  const {api, store} = useAccount();
  return useMemo(() => ({billing, api, store}), [billing, api, store]);
}
