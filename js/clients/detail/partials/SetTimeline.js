import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {SetLimitHint} from '../../../billing/LimitHint';
import {FirstSyncNotice} from '../../../syncStatus/FirstSyncProgress';
import {LoadingState} from '../../../components/LoadingState';
import {useToday} from '../../../components/useToday';
import {useClientRecords, useIsFirstSync, useLastSetSummary} from '../../../context';
import {LastSetCard} from '../../../sets/LastSetCard';
import {SetTimelineRow} from '../../../sets/SetTimelineRow';
import {CONTENT_COLUMN_STYLE} from '../../../theme';
import {ReadFailedNotice} from '../../partials/ReadFailedNotice';
import {ClientTitle} from './ClientTitle';
import {LastSetSkeleton} from './LastSetSkeleton';
import {NoSetsCard} from './NoSetsCard';

const CARD_GAP = 10;

// Each row draws a map. FlatList paints after the rows that fit under the last set's card, whereas FlashList would
// first mount a full screen of them.
const ROW_BATCH_SIZE = 3;
const MOUNTED_SCREEN_COUNT = 3;

// The rest of a long history is read when the end of the latest sets is this many screens away.
const READ_AHEAD_SCREEN_COUNT = 0.5;

/**
 * The scrolling part of Client detail: the name, `children`, the last set's card, then the earlier sets, virtualized.
 * It reads the records itself, so that their arrival does not render the rest of the screen again.
 *
 * @param {object} props
 * @param {{id: string, name: string}} props.client
 * @param {(scrollOffset: number) => void} props.onScroll
 * @param {import('react').ReactNode} props.children
 */
export function SetTimeline({client, onScroll, children}) {
  const clientId = client.id;
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const clientRecords = useClientRecords(clientId, {requiresAllSets: hasReachedEnd});
  const navigation = useNavigation();
  const today = useToday();
  const isFirstSync = useIsFirstSync();
  const {status, lashSets, photosBySetId, retry} = clientRecords;
  const [lastSet] = lashSets;
  const setCount = useLastSetSummary(clientId)?.setCount;
  const hasUnreadSets = lashSets.length > 0 && lashSets.length < setCount;
  const isReadingEarlierSets = hasReachedEnd && hasUnreadSets;
  const earlierSets = useMemo(() => lashSets.slice(1), [lashSets]);

  const openSet = useCallback(
    lashSetId => navigation.navigate('SetDetail', {clientId, lashSetId}),
    [navigation, clientId],
  );

  function getSetProps(lashSet) {
    return {lashSet, photos: photosBySetId.get(lashSet.id), today, onOpen: openSet};
  }

  function renderRow({item}) {
    return (
      <View style={styles.row}>
        <SetTimelineRow {...getSetProps(item)} />
      </View>
    );
  }

  return (
    <FlatList
      data={earlierSets}
      renderItem={renderRow}
      initialNumToRender={ROW_BATCH_SIZE}
      maxToRenderPerBatch={ROW_BATCH_SIZE}
      windowSize={MOUNTED_SCREEN_COUNT}
      scrollEventThrottle={16}
      onScroll={event => onScroll(event.nativeEvent.contentOffset.y)}
      onEndReachedThreshold={READ_AHEAD_SCREEN_COUNT}
      onEndReached={hasUnreadSets ? () => setHasReachedEnd(true) : undefined}
      ListHeaderComponent={
        <View style={[styles.row, styles.header]}>
          <ClientTitle client={client} clientRecords={clientRecords} />
          <FirstSyncNotice />
          {children}
          {status === 'loading' && !lastSet && <LastSetSkeleton />}
          {status === 'failed' && !isReadingEarlierSets && <ReadFailedNotice onRetry={retry} />}
          {status === 'ready' && !lastSet && !isFirstSync && <NoSetsCard />}
          {lastSet && <LastSetCard {...getSetProps(lastSet)} />}
          <SetLimitHint clientId={clientId} />
        </View>
      }
      ListFooterComponent={
        isReadingEarlierSets ? (
          <View style={styles.row}>
            {status === 'failed' ? <ReadFailedNotice onRetry={retry} /> : <LoadingState />}
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {...CONTENT_COLUMN_STYLE, paddingBottom: CARD_GAP},
  header: {gap: CARD_GAP, paddingTop: 6},
});
