import {useIsFocused} from '@react-navigation/native';
import {throttle} from 'es-toolkit';
import {useEffect, useState} from 'react';
import {useClientIndex} from '../clients/useClientIndex';
import {useAccount, usePlatform} from '../context';

const PROGRESS_INTERVAL_MS = 250;
const RESCAN_DELAY_MS = 300;

/**
 * Runs `scan` over the clients, most recent first, and shows its progress. The value of the previous scan stays until
 * this one has its own. When a record changes, the scan runs again in the background once the screen is in front.
 *
 * @template T
 * @param {import('./scanRecords').Scan<T> | null} scan Must keep its identity between renders.
 * @returns {{status: 'scanning' | 'ready' | 'failed', value: T | undefined, retry: () => void}}
 */
export function useRecordScan(scan) {
  const {store} = useAccount();
  const {logger} = usePlatform();
  const clientIndex = useClientIndex();
  const isFocused = useIsFocused();
  const [result, setResult] = useState({});
  const [runIndex, setRunIndex] = useState(0);
  const [isStale, setIsStale] = useState(false);
  const status = result.scan === scan ? result.status : 'scanning';
  const isRescanDue = isStale && isFocused && status === 'ready' && result.runIndex === runIndex;

  useEffect(() => {
    if (!scan) {
      setResult({});
      return undefined;
    }
    const controller = new AbortController();
    const {signal} = controller;

    function showProgress(value) {
      setResult(previous =>
        previous.scan === scan && previous.status === 'ready' ? previous : {scan, status: 'scanning', value},
      );
    }

    async function runScan() {
      const onProgress = throttle(showProgress, PROGRESS_INTERVAL_MS, {edges: ['leading']});
      try {
        return {status: 'ready', value: await scan(store, clientIndex.getEntries(), {signal, onProgress})};
      } catch (error) {
        logger.logError('scan records', error);
        return {status: 'failed'};
      } finally {
        onProgress.cancel();
      }
    }

    setIsStale(false);
    runScan().then(outcome => !signal.aborted && setResult({scan, runIndex, ...outcome}));
    const unsubscribe = store.subscribe(({changedClientIds, changedParentIds}) => {
      if (changedClientIds.size + changedParentIds.size > 0) {
        setIsStale(true);
      }
    });
    return () => {
      controller.abort();
      unsubscribe();
    };
  }, [clientIndex, logger, runIndex, scan, store]);

  useEffect(() => {
    const timer = isRescanDue ? setTimeout(() => setRunIndex(index => index + 1), RESCAN_DELAY_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isRescanDue]);

  function retry() {
    setResult({});
    setRunIndex(index => index + 1);
  }

  return {status, value: result.value, retry};
}
