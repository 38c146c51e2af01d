import {useState} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadingState} from '../../components/LoadingState';
import {ReadFailedState} from '../../components/ReadFailedState';
import {Screen, useIsTablet} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useAutoClose} from '../../components/useAutoClose';
import {useClient, useClientRecords} from '../../context';
import {strings} from '../../strings';
import {SetDetailContent} from './partials/SetDetailContent';

/** Shown without a set: it is loading, its read failed, or the read succeeded and it has been deleted or moved. */
function MissingSetState({status, onRetry, onBack}) {
  const {deleted} = strings.setDetail;
  return (
    <>
      <ScreenHeader />
      {status === 'loading' && <LoadingState />}
      {status === 'failed' && <ReadFailedState title={strings.sets.editor.loadFailed} onRetry={onRetry} />}
      {status === 'ready' && (
        <EmptyState icon="trash-can-outline" tone="neutral" title={deleted.title} message={deleted.message}>
          <Button label={deleted.action} onPress={onBack} />
        </EmptyState>
      )}
    </>
  );
}

/** A read-only set, for reference during an appointment. */
export function SetDetailScreen({navigation, route}) {
  const {clientId, lashSetId} = route.params;
  const client = useClient(clientId);
  const records = useClientRecords(clientId);
  const isTablet = useIsTablet();
  const [isRemovedLocally, setIsRemovedLocally] = useState(false);
  const lashSet = records.lashSets.find(({id}) => id === lashSetId);
  // Client detail, which is below this screen, explains that the client was deleted.
  useAutoClose(!client);

  function closeRemovedSet() {
    setIsRemovedLocally(true);
    navigation.goBack();
  }

  // While the screen closes, it must not show the set as missing.
  if (isRemovedLocally) {
    return <Screen />;
  }
  return (
    <Screen isWide={isTablet}>
      {client && lashSet ? (
        <SetDetailContent client={client} lashSet={lashSet} records={records} onRemoved={closeRemovedSet} />
      ) : (
        <MissingSetState status={records.status} onRetry={records.retry} onBack={() => navigation.goBack()} />
      )}
    </Screen>
  );
}
