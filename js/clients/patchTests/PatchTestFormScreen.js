import {useState} from 'react';
import {Button} from '../../components/Button';
import {RejectionNotice} from '../../syncStatus/RejectionNotice';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollContent} from '../../components/ScrollContent';
import {useClient, useClientCount} from '../../context';
import {strings} from '../../strings';
import {ClientPickerSheet} from '../ClientPickerSheet';
import {ChildRecordLoader} from '../partials/ChildRecordLoader';
import {SaveFooter} from '../partials/SaveFooter';
import {PatchTestFields} from './partials/PatchTestFields';
import {usePatchTestForm} from './usePatchTestForm';

const {patchTests: patchTestStrings} = strings.clients;

function PatchTestForm({clientId, patchTest}) {
  const {control, setFocus, writeError, savePatchTest, movePatchTest, deletePatchTest} = usePatchTestForm({
    clientId,
    patchTest,
  });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const clientCount = useClientCount();
  return (
    <>
      <ScrollContent>
        {patchTest && <RejectionNotice recordId={patchTest.id} />}
        <PatchTestFields control={control} setFocus={setFocus} />
        {patchTest && clientCount > 1 && (
          <Button
            label={patchTestStrings.move}
            icon="account-arrow-right-outline"
            variant="text"
            onPress={() => setIsPickerVisible(true)}
          />
        )}
        {patchTest && (
          <Button
            label={patchTestStrings.delete}
            icon="trash-can-outline"
            variant="destructiveText"
            onPress={deletePatchTest}
          />
        )}
      </ScrollContent>
      <ClientPickerSheet
        isVisible={isPickerVisible}
        title={patchTestStrings.moveTitle}
        excludedClientId={clientId}
        onSelect={movePatchTest}
        onDismiss={() => setIsPickerVisible(false)}
      />
      <SaveFooter label={patchTestStrings.save} error={writeError} onSave={savePatchTest} />
    </>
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
        <ChildRecordLoader clientId={clientId} listName="patchTests" recordId={patchTestId}>
          {patchTest => <PatchTestForm clientId={clientId} patchTest={patchTest} />}
        </ChildRecordLoader>
      ) : (
        <PatchTestForm clientId={clientId} />
      )}
    </Screen>
  );
}
