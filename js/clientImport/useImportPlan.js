import {useMemo, useRef, useState} from 'react';
import {useAccount, usePlatform} from '../context';
import {readTableContacts} from './file/readTableContacts';
import {createImportedId} from './plan/clientIds';
import {createImportPlan} from './plan/createImportPlan';

/**
 * What importing `source` would do with the current column matching, and the state of saving it.
 *
 * @param {{table?: import('./file/parseTable').Table, contacts?: import('./file/readImportFile').Contact[]}} source
 */
export function useImportPlan({table, contacts}) {
  const {haptics} = usePlatform();
  const {store} = useAccount();
  const [columns, setColumns] = useState(table?.columns);
  const [existingClients, setExistingClients] = useState(store.getClients);
  const [saveState, setSaveState] = useState({status: 'idle'});
  const isSavingRef = useRef(false);

  const plan = useMemo(
    () => createImportPlan(contacts ?? readTableContacts({rows: table.rows, columns}), existingClients),
    [table, contacts, columns, existingClients],
  );

  function matchColumn(columnIndex, field) {
    setColumns(columns.map(column => (column.index === columnIndex ? {...column, field} : column)));
  }

  async function saveEntries(entries) {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    const clients = entries.map(({exportedId, fields}) => ({id: createImportedId(exportedId), ...fields}));
    const reportProgress = savedCount => setSaveState({status: 'saving', clients, savedCount});
    reportProgress(0);
    try {
      await store.createClients(clients, reportProgress);
      haptics.triggerSuccess();
      setSaveState({status: 'saved', clients});
    } catch (error) {
      // The batches that were saved become duplicates, so a retry adds only the rest.
      setExistingClients(store.getClients());
      setSaveState(({savedCount}) => ({status: 'failed', savedCount, error}));
      isSavingRef.current = false;
    }
  }

  return {plan, columns, matchColumn, saveState, saveEntries};
}
