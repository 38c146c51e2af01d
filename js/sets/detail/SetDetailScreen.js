import {useState} from 'react';
import {Screen} from '../../components/Screen';
import {useAutoClose} from '../../components/useAutoClose';
import {useClient, useClientRecords} from '../../context';
import {MissingSetState} from './partials/MissingSetState';
import {SetDetailContent} from './partials/SetDetailContent';

/** A read-only set, for reference during an appointment. */
export function SetDetailScreen({navigation, route}) {
  const {clientId, lashSetId} = route.params;
  const client = useClient(clientId);
  const {status, lashSets, photosBySetId, retry} = useClientRecords(clientId, {requiredSetId: lashSetId});
  const [isDeletedLocally, setIsDeletedLocally] = useState(false);
  const lashSet = lashSets.find(({id}) => id === lashSetId);
  // Client detail, which is below this screen, explains that the client was deleted.
  useAutoClose(!client);

  function closeDeletedSet() {
    setIsDeletedLocally(true);
    navigation.goBack();
  }

  // While the screen closes, it must not claim that another device deleted the set.
  if (isDeletedLocally) {
    return <Screen />;
  }
  return (
    <Screen>
      {client && lashSet ? (
        <SetDetailContent
          client={client}
          lashSet={lashSet}
          photos={photosBySetId.get(lashSetId)}
          onDeleted={closeDeletedSet}
        />
      ) : (
        <MissingSetState status={status} onRetry={retry} onBack={() => navigation.goBack()} />
      )}
    </Screen>
  );
}
