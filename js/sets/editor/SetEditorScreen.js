import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useAccount, useClient, useClientRecords} from '../../context';
import {getToday} from '../../domain/dates';
import {createInitialFields} from './createInitialFields';
import {DraftConflict} from './partials/DraftConflict';
import {EditorScreen} from './partials/EditorScreen';
import {SetForm} from './partials/SetForm';
import {UnavailableState} from './partials/UnavailableState';

/**
 * @returns {Partial<import('../../Types').LashSet> | null} The saved set, or the initial fields of a new one. It stays
 *   when a later read fails or the set is deleted, so that the form stays mounted.
 */
function useBaseSet({status, lashSets}, {lashSetId, repeatSetId}) {
  const [baseSet, setBaseSet] = useState(null);
  const savedSet = lashSets.find(({id}) => id === lashSetId);

  if (!baseSet && savedSet) {
    setBaseSet(savedSet);
  }
  if (!baseSet && !lashSetId && status === 'ready') {
    const repeatedSet = lashSets.find(({id}) => id === repeatSetId);
    setBaseSet(createInitialFields({lashSets, repeatedSet, today: getToday()}));
  }

  // Only while focused: a map that arrives behind the Map editor must not count as one that the user has seen.
  useFocusEffect(
    useCallback(() => {
      if (savedSet) {
        setBaseSet(savedSet);
      }
    }, [savedSet]),
  );
  return baseSet;
}

/**
 * @param {object} props
 * @param {{clientId: string, lashSetId?: string, repeatSetId?: string, isDraftRestored?: boolean}} props.route.params
 */
export function SetEditorScreen({route}) {
  const {clientId, lashSetId, repeatSetId, isDraftRestored} = route.params;
  const {store} = useAccount();
  const client = useClient(clientId);
  const records = useClientRecords(clientId);
  const baseSet = useBaseSet(records, {lashSetId, repeatSetId});
  const [conflictingDraft, setConflictingDraft] = useState(() => (isDraftRestored ? null : store.getDraft()));

  if (client && baseSet && !conflictingDraft) {
    return <SetForm client={client} records={records} baseSet={baseSet} repeatSetId={repeatSetId} />;
  }
  return (
    <EditorScreen client={client} isNew={!lashSetId}>
      {conflictingDraft ? (
        <DraftConflict draft={conflictingDraft} onDiscarded={() => setConflictingDraft(null)} />
      ) : (
        <UnavailableState status={records.status === 'ready' ? 'deleted' : records.status} onRetry={records.retry} />
      )}
    </EditorScreen>
  );
}
