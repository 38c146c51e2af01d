import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {Button} from '../../components/Button';
import {useConfirmation} from '../../components/ConfirmationProvider';
import {EmptyState} from '../../components/EmptyState';
import {Footer} from '../../components/Footer';
import {LoadingState} from '../../components/LoadingState';
import {ReadFailedState} from '../../components/ReadFailedState';
import {useAccount, useClient, useClientRecords} from '../../context';
import {getToday} from '../../domain/dates';
import {strings} from '../../strings';
import {getDraftRouteParams} from '../getDraftRouteParams';
import {createInitialFields} from './createInitialFields';
import {EditorScreen} from './partials/EditorScreen';
import {SetForm} from './partials/SetForm';
import {useDiscardDraft} from './useSetDraft';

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

/** The store holds one draft, so an earlier one is continued or discarded before another set is edited. */
function DraftConflict({draft, onDiscarded}) {
  const navigation = useNavigation();
  const client = useClient(draft.clientId);
  const discardDraft = useDiscardDraft();
  const requestConfirmation = useConfirmation();
  const {title, formatMessage, continueDraft, discard, formatConfirmation} = strings.sets.draftConflict;

  function openDraft() {
    navigation.replace('SetEditor', getDraftRouteParams(draft));
  }

  async function handleDiscard() {
    const texts = formatConfirmation(client?.name, draft.addedPhotos.length);
    const isConfirmed = await requestConfirmation({...texts, icon: 'trash-can-outline', isDestructive: true});
    if (isConfirmed && (await discardDraft())) {
      onDiscarded();
    }
  }

  return (
    <>
      <EmptyState icon="pencil-outline" title={title} message={formatMessage(client?.name, draft.addedPhotos.length)} />
      <Footer>
        <Button label={discard} variant="destructiveText" onPress={handleDiscard} />
        <Button label={continueDraft} onPress={openDraft} />
      </Footer>
    </>
  );
}

/** Shown without a form: the records are loading, their read failed, or the set or its client has been deleted. */
function UnavailableState({status, onRetry}) {
  const navigation = useNavigation();
  const discardDraft = useDiscardDraft();

  async function closeEditor() {
    await discardDraft();
    navigation.popToTop();
  }

  if (status === 'loading') {
    return <LoadingState />;
  }
  if (status === 'failed') {
    return <ReadFailedState title={strings.sets.editor.loadFailed} onRetry={onRetry} />;
  }
  return (
    <EmptyState icon="trash-can-outline" tone="neutral" {...strings.sets.editor.deleted}>
      <Button label={strings.sets.editor.backToClients} onPress={closeEditor} />
    </EmptyState>
  );
}

/**
 * @param {object} props
 * @param {object} props.route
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
        <UnavailableState status={records.status} onRetry={records.retry} />
      )}
    </EditorScreen>
  );
}
