import {useState} from 'react';
import {useExclusiveAction} from '../components/useExclusiveAction';
import {useAccount, usePlatform} from '../context';
import {createImportedId} from './plan/clientIds';
import {undoImport} from './undoImport';

/**
 * @typedef {object} WriteState
 * @property {'preview' | 'saving' | 'saved' | 'undoing' | 'undone'} status A failure returns to the status before it.
 * @property {import('./undoImport').ImportedClient[]} clients Those that are saved, from every attempt.
 * @property {{doneCount: number, totalCount: number}} [progress]
 * @property {number} [keptCount]
 * @property {Error} [error]
 */

/** @typedef {import('./plan/convertContact').ImportEntry} ImportEntry */

/** @returns {{writeState: WriteState, saveEntries: (entries: ImportEntry[]) => void, undoEntries: () => void}} */
export function useImportWrites() {
  const {haptics} = usePlatform();
  const {store} = useAccount();
  const {runExclusive} = useExclusiveAction();
  const [writeState, setWriteState] = useState({status: 'preview', clients: []});

  function createProgressReporter(status, totalCount) {
    const reportProgress = doneCount => setWriteState({...writeState, status, progress: {doneCount, totalCount}});
    reportProgress(0);
    return reportProgress;
  }

  async function saveEntries(entries) {
    const newClients = entries.map(({exportedId, fields, lashSet}) => ({
      id: createImportedId(exportedId),
      ...fields,
      lashSet,
    }));
    const listSavedClients = () => [...writeState.clients, ...newClients.filter(({id}) => store.getClient(id))];
    try {
      await store.createClients(newClients, createProgressReporter('saving', newClients.length));
      haptics.triggerSuccess();
      setWriteState({status: 'saved', clients: listSavedClients()});
    } catch (error) {
      // The batches that were saved are duplicates in the next plan, so a retry adds only the rest.
      setWriteState({status: 'preview', clients: listSavedClients(), error});
    }
  }

  async function undoEntries() {
    const {clients} = writeState;
    try {
      const keptCount = await undoImport(store, clients, createProgressReporter('undoing', clients.length));
      setWriteState({status: 'undone', clients, keptCount});
    } catch (error) {
      setWriteState({status: 'saved', clients: clients.filter(({id}) => store.getClient(id)), error});
    }
  }

  return {
    writeState,
    saveEntries: entries => runExclusive(() => saveEntries(entries)),
    undoEntries: () => runExclusive(undoEntries),
  };
}
