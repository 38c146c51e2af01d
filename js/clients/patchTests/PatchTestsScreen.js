import {StyleSheet, View} from 'react-native';
import {AllergyBanner} from '../../allergies/AllergyBanner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Footer} from '../../components/Footer';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {ListCard} from '../../components/ListCard';
import {LoadingState} from '../../components/LoadingState';
import {ReadFailedState} from '../../components/ReadFailedState';
import {Screen, useIsLargeText} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollContent} from '../../components/ScrollContent';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useClient, useClientRecords, useIsFirstSync} from '../../context';
import {formatLongDate} from '../../domain/dates';
import {joinDetails} from '../../sets/joinDetails';
import {strings} from '../../strings';
import {FirstSyncNotice, FirstSyncState} from '../../syncStatus/FirstSyncProgress';
import {SupersededValues} from '../../syncStatus/SupersededValues';
import {SPACING} from '../../theme';
import {DeletedClientScreen} from '../partials/DeletedClientScreen';

const RESULT_TILES = {
  pending: {icon: 'timer-sand', tone: 'warning'},
  passed: {icon: 'check', tone: 'primary'},
  reacted: {icon: 'alert', tone: 'error'},
  declined: {icon: 'minus-circle-outline', tone: 'neutral'},
};
const UNKNOWN_RESULT_TILE = {icon: 'test-tube', tone: 'neutral'};

/** @param {{patchTest: import('../../Types').PatchTest, onPress: () => void}} props */
function PatchTestRow({patchTest, onPress}) {
  const {date, result, productName, notes} = patchTest;
  const isLargeText = useIsLargeText();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {!isLargeText && <IconTile {...(RESULT_TILES[result] ?? UNKNOWN_RESULT_TILE)} />}
      <View style={styles.text}>
        <Text variant="rowTitle">{strings.clients.patchTests.results[result] ?? result}</Text>
        <Text color="onSurfaceVariant">{joinDetails([formatLongDate(date), productName])}</Text>
        {notes ? (
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
            {notes}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-right" color="onSurfaceVariant" />
    </Touchable>
  );
}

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

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: {flex: 1, gap: 2},
});
