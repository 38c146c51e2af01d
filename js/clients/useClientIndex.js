import {useAccount} from '../context';
import {createClientIndex} from './clientIndex';

const clientIndexesByStore = new WeakMap();

/** @returns {ReturnType<typeof createClientIndex>} The account's one index, which every screen shares. */
export function useClientIndex() {
  const {store} = useAccount();
  if (!clientIndexesByStore.has(store)) {
    clientIndexesByStore.set(store, createClientIndex(store));
  }
  return clientIndexesByStore.get(store);
}
