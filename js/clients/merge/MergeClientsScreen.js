import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {AllergyBanner} from '../../allergies/AllergyBanner';
import {LIMITS} from '../../api/generated/constants';
import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Footer} from '../../components/Footer';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {LoadingState} from '../../components/LoadingState';
import {Notice} from '../../components/Notice';
import {ReadFailedState} from '../../components/ReadFailedState';
import {Screen, useIsLargeText} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollContent} from '../../components/ScrollContent';
import {Text} from '../../components/Text';
import {useToast} from '../../components/ToastProvider';
import {useSingleWrite} from '../../components/useSingleWrite';
import {useAccount, useClient, useClientRecords, useDraft, useIsFirstSync, useUser} from '../../context';
import {CLIENT_FIELDS} from '../../domain/clientFields';
import {countRemainingSets} from '../../domain/freeLimits';
import {strings} from '../../strings';
import {FirstSyncState} from '../../syncStatus/FirstSyncProgress';
import {SPACING} from '../../theme';
import {useIsAvatarVisible} from '../partials/ClientCardRow';
import {DeletedClientScreen} from '../partials/DeletedClientScreen';
import {mergeClients} from './mergeClients';
import {listOverlongTexts, mergeFields} from './mergeFields';

const {merge: mergeStrings} = strings;

/** The banner shows these. */
const ALLERGY_FIELD_NAMES = ['hasAllergy', 'allergyDetails'];

/** Opens the client, where a text can be shortened or a photo deleted. */
function ClientRow({client, records, badge}) {
  const navigation = useNavigation();
  const isAvatarVisible = useIsAvatarVisible();
  const isLargeText = useIsLargeText();
  const description = [isLargeText && badge.label, client.phone ?? client.email, mergeStrings.formatHistory(records)]
    .filter(Boolean)
    .join('\n');
  return (
    <ListRow
      title={client.name}
      description={description}
      leading={isAvatarVisible && <Avatar id={client.id} name={client.name} size={40} />}
      trailing={!isLargeText && <Badge {...badge} />}
      onPress={() => navigation.push('ClientDetail', {clientId: client.id})}
    />
  );
}

function ChangedFields({target, fields}) {
  const fieldNames = Object.keys(CLIENT_FIELDS).filter(name => name in fields && !ALLERGY_FIELD_NAMES.includes(name));
  return fieldNames.length === 0 ? null : (
    <ListCard title={mergeStrings.formatResultTitle(target.name)}>
      {fieldNames.map(name => {
        const {label, format = String} = CLIENT_FIELDS[name];
        return (
          <View key={name} style={styles.field}>
            <Text variant="label" color="onSurfaceVariant">
              {label}
            </Text>
            <Text>{format(fields[name])}</Text>
          </View>
        );
      })}
    </ListCard>
  );
}

/** @returns {string[]} What the user must change first, because merging would otherwise lose something. */
function listBlockingMessages({fields, source, sourceRecords, targetRecords, draft}) {
  const excessPhotoCount =
    sourceRecords.formPhotos.length + targetRecords.formPhotos.length - LIMITS.formPhotoCountPerClient;
  return [
    ...listOverlongTexts(fields).map(({fieldName, excessLength}) =>
      mergeStrings.formatTooLong(CLIENT_FIELDS[fieldName].label, excessLength),
    ),
    excessPhotoCount > 0 && mergeStrings.formatTooManyPhotos(excessPhotoCount, LIMITS.formPhotoCountPerClient),
    draft?.clientId === source.id && mergeStrings.formatUnfinishedSet(source.name),
  ].filter(Boolean);
}

function MergePreview({source, target, sourceRecords, targetRecords}) {
  const navigation = useNavigation();
  const {store} = useAccount();
  const {isPro} = useUser();
  const draft = useDraft();
  const showToast = useToast();
  const {runWrite, writeError} = useSingleWrite();
  const fields = mergeFields(target, source);
  const blockingMessages = listBlockingMessages({fields, source, sourceRecords, targetRecords, draft});
  const isOverLimit =
    sourceRecords.lashSets.length > countRemainingSets({isPro, setCount: targetRecords.lashSets.length});

  function openTarget() {
    showToast(mergeStrings.formatDone(source.name));
    navigation.popToTop();
    navigation.navigate('ClientDetail', {clientId: target.id});
  }

  function confirmMerge() {
    if (isOverLimit) {
      navigation.navigate('Paywall', {limit: 'sets'});
    } else {
      runWrite(() => mergeClients(store, {sourceId: source.id, targetId: target.id}), openTarget);
    }
  }

  return (
    <>
      <AllergyBanner client={{...target, ...fields}} />
      <ScrollContent>
        {blockingMessages.map(message => (
          <Notice key={message} tone="warning" message={message} />
        ))}
        {isOverLimit && (
          <Notice
            tone="primary"
            icon="star-four-points-outline"
            message={mergeStrings.formatOverLimit(LIMITS.freeSetCountPerClient)}
          />
        )}
        <ListCard>
          <ClientRow
            client={source}
            records={sourceRecords}
            badge={{label: mergeStrings.sourceBadge, tone: 'neutral'}}
          />
          <ClientRow client={target} records={targetRecords} badge={{label: mergeStrings.targetBadge}} />
        </ListCard>
        <Text color="onSurfaceVariant">{mergeStrings.explanation}</Text>
        <ChangedFields target={target} fields={fields} />
      </ScrollContent>
      <Footer>
        {writeError && <Notice title={mergeStrings.unfinished} message={writeError} />}
        <Button
          label={isOverLimit ? mergeStrings.getPro : mergeStrings.confirm}
          icon="call-merge"
          isDisabled={blockingMessages.length > 0}
          onPress={confirmMerge}
        />
      </Footer>
    </>
  );
}

function MergeContent({source, target}) {
  const sourceRecords = useClientRecords(source.id);
  const targetRecords = useClientRecords(target.id);
  const isFirstSync = useIsFirstSync();
  const unreadRecords = [sourceRecords, targetRecords].find(records => records.status !== 'ready');
  if (isFirstSync) {
    return <FirstSyncState />;
  }
  if (unreadRecords) {
    return unreadRecords.status === 'failed' ? (
      <ReadFailedState title={mergeStrings.readFailed} onRetry={unreadRecords.retry} />
    ) : (
      <LoadingState />
    );
  }
  return <MergePreview source={source} target={target} sourceRecords={sourceRecords} targetRecords={targetRecords} />;
}

/** Previews and runs the merge of the duplicate `route.params.sourceId` into the client `route.params.targetId`. */
export function MergeClientsScreen({route}) {
  const source = useClient(route.params.sourceId);
  const target = useClient(route.params.targetId);
  if (!source || !target) {
    return <DeletedClientScreen />;
  }
  return (
    <Screen>
      <ScreenHeader isModal title={mergeStrings.title} />
      <MergeContent source={source} target={target} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: {gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
