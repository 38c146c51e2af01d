import {useEffect, useReducer, useState} from 'react';
import {usePlatform} from '../context';
import {loadProduct} from './purchases';

/**
 * Loads the subscription's price, and loads it again whenever connectivity changes.
 *
 * @returns {{isLoading: boolean, displayPrice?: string, failure?: 'offline' | 'unavailable', reload: () => void}}
 *   Connectivity is only a hint, so `displayPrice` can accompany the 'offline' failure.
 */
export function useProduct() {
  const {billing, connectivity} = usePlatform();
  const [result, setResult] = useState(null);
  const [isOnline, setIsOnline] = useState(true);
  const [reloadCount, reload] = useReducer(count => count + 1, 0);

  useEffect(() => connectivity.subscribe(setIsOnline), [connectivity]);

  useEffect(() => {
    let isCurrent = true;
    setResult(null);
    loadProduct(billing).then(nextResult => isCurrent && setResult(nextResult));
    return () => {
      isCurrent = false;
    };
  }, [billing, isOnline, reloadCount]);

  return {
    isLoading: result === null,
    displayPrice: result?.displayPrice,
    failure: isOnline ? result?.failure : 'offline',
    reload,
  };
}
