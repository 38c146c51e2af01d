import {useState} from 'react';
import {Button} from '../../components/Button';
import {LoadingState} from '../../components/LoadingState';
import {Notice} from '../../components/Notice';
import {RejectionNotice} from '../../syncStatus/RejectionNotice';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollContent} from '../../components/ScrollContent';
import {useClient, useClientRecords} from '../../context';
import {strings} from '../../strings';
import {ReadFailedNotice} from '../partials/ReadFailedNotice';
import {SaveFooter} from '../partials/SaveFooter';
import {PatchTestFields} from './partials/PatchTestFields';
import {usePatchTestForm} from './usePatchTestForm';

const {patchTests: patchTestStrings} = strings.clients;

function PatchTestForm({clientId, patchTest}) {
  const {control, setFocus, writeError, savePatchTest, deletePatchTest} = usePatchTestForm({clientId, patchTest});
  return (
    <>
      <ScrollContent>
        {patchTest && <RejectionNotice recordId={patchTest.id} />}
        <PatchTestFields control={control} setFocus={setFocus} />
        {patchTest && (
          <Button
            label={patchTestStrings.delete}
            icon="trash-can-outline"
            variant="destructiveText"
            onPress={deletePatchTest}
          />
        )}
      </ScrollContent>
      <SaveFooter label={patchTestStrings.save} error={writeError} onSave={savePatchTest} />
    </>
  );
}

function SavedPatchTestForm({clientId, patchTestId}) {
  const {status, patchTests, retry} = useClientRecords(clientId);
  const livePatchTest = patchTests.find(({id}) => id === patchTestId);
  // The last version outlives a deletion, so the typed text stays on screen and Save reports it.
  const [patchTest, setPatchTest] = useState(livePatchTest);
  if (livePatchTest && livePatchTest !== patchTest) {
    setPatchTest(livePatchTest);
  }

  if (patchTest) {
    return <PatchTestForm clientId={clientId} patchTest={patchTest} />;
  }
  return (
    <ScrollContent>
      {status === 'loading' && <LoadingState />}
      {status === 'failed' && <ReadFailedNotice onRetry={retry} />}
      {status === 'ready' && <Notice message={strings.common.recordDeleted} />}
    </ScrollContent>
  );
}

/** Edits the patch test `route.params.patchTestId`, or adds one to the client `route.params.clientId`. */
export function PatchTestFormScreen({route}) {
  const {clientId, patchTestId} = route.params;
  const client = useClient(clientId);
  return (
    <Screen>
      <ScreenHeader
        isModal
        title={patchTestId ? patchTestStrings.editTitle : patchTestStrings.newTitle}
        subtitle={client?.name}
      />
      {patchTestId ? (
        <SavedPatchTestForm clientId={clientId} patchTestId={patchTestId} />
      ) : (
        <PatchTestForm clientId={clientId} />
      )}
    </Screen>
  );
}
