import {useState} from 'react';
import {useAccount, useClient, useClientRecords} from '../../context';
import {getToday} from '../../domain/dates';
import {createInitialFields} from './createInitialFields';
import {DraftConflict} from './partials/DraftConflict';
import {EditorScreen} from './partials/EditorScreen';
import {SetForm} from './partials/SetForm';
import {UnavailableState} from './partials/UnavailableState';

/**
 * @param {object} props
 * @param {{clientId: string, lashSetId?: string, repeatSetId?: string, isDraftRestored?: boolean}} props.route.params
 */
export function SetEditorScreen({route}) {
  const {clientId, lashSetId = null, repeatSetId, isDraftRestored} = route.params;
  const {store} = useAccount();
  const client = useClient(clientId);
  const sourceSetId = lashSetId ?? repeatSetId;
  const records = useClientRecords(clientId);
  const [conflictingDraft, setConflictingDraft] = useState(() => (isDraftRestored ? null : store.getDraft()));
  const [initialFields, setInitialFields] = useState(null);

  // Set once, so that the form stays mounted when a later read fails or the set is deleted.
  if (!initialFields && records.status === 'ready') {
    const sourceSet = records.lashSets.find(({id}) => id === sourceSetId);
    if (!lashSetId) {
      setInitialFields(createInitialFields({lastSet: records.lashSets[0], repeatedSet: sourceSet, today: getToday()}));
    } else if (sourceSet) {
      setInitialFields(sourceSet);
    }
  }

  if (client && initialFields && !conflictingDraft) {
    return <SetForm client={client} records={records} lashSetId={lashSetId} initialFields={initialFields} />;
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
