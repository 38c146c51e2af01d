import {AllergyBanner} from '../../allergies/AllergyBanner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Footer} from '../../components/Footer';
import {ListCard} from '../../components/ListCard';
import {LoadingState} from '../../components/LoadingState';
import {ReadFailedState} from '../../components/ReadFailedState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollContent} from '../../components/ScrollContent';
import {useClient, useClientRecords, useIsFirstSync} from '../../context';
import {formatLongDate} from '../../domain/dates';
import {joinDetails} from '../../sets/joinDetails';
import {strings} from '../../strings';
import {FirstSyncNotice, FirstSyncState} from '../../syncStatus/FirstSyncProgress';
import {SupersededValues} from '../../syncStatus/SupersededValues';
import {DeletedClientScreen} from '../partials/DeletedClientScreen';
import {PatchTestRow} from './partials/PatchTestRow';

function PatchTestHistory({clientId, onOpen}) {
  const {status, patchTests, retry} = useClientRecords(clientId);
  const isFirstSync = useIsFirstSync();
  if (status === 'loading') {
    return <LoadingState />;
  }
  if (status === 'failed') {
    return <ReadFailedState title={strings.clients.patchTests.readFailedTitle} onRetry={retry} />;
  }
  if (patchTests.length === 0) {
    const {emptyTitle, emptyMessage} = strings.clients.patchTests;
    return isFirstSync ? <FirstSyncState /> : <EmptyState icon="test-tube" title={emptyTitle} message={emptyMessage} />;
  }
  return (
    <ScrollContent>
      <FirstSyncNotice />
      {patchTests.map(patchTest => (
        <SupersededValues
          key={patchTest.id}
          entity="patchTest"
          record={patchTest}
          recordName={joinDetails([formatLongDate(patchTest.date), patchTest.productName])}
        />
      ))}
      <ListCard>
        {patchTests.map(patchTest => (
          <PatchTestRow key={patchTest.id} patchTest={patchTest} onPress={() => onOpen(patchTest.id)} />
        ))}
      </ListCard>
    </ScrollContent>
  );
}

export function PatchTestsScreen({navigation, route}) {
  const {clientId} = route.params;
  const client = useClient(clientId);
  if (!client) {
    return <DeletedClientScreen />;
  }

  function openForm(patchTestId) {
    navigation.navigate('PatchTestForm', {clientId, patchTestId});
  }

  return (
    <Screen>
      <ScreenHeader title={strings.clients.patchTests.title} subtitle={client.name} />
      <AllergyBanner client={client} />
      <PatchTestHistory clientId={clientId} onOpen={openForm} />
      <Footer>
        <Button label={strings.clients.patchTests.add} icon="plus" onPress={() => openForm()} />
      </Footer>
    </Screen>
  );
}
