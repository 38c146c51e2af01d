import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useCallback, useEffect, useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {SetLimitHint} from '../../../billing/LimitHint';
import {useToday} from '../../../components/useToday';
import {useIsFirstSync} from '../../../context';
import {LastSetCard} from '../../../sets/LastSetCard';
import {SetTimelineRow} from '../../../sets/SetTimelineRow';
import {FirstSyncNotice} from '../../../syncStatus/FirstSyncProgress';
import {SPACING} from '../../../theme';
import {ReadFailedNotice} from '../../partials/ReadFailedNotice';
import {LastSetSkeleton} from './LastSetSkeleton';
import {NoSetsCard} from './NoSetsCard';

const CARD_GAP = 10;

/** Keeps the set `savedSetId` in view. It reaches `lashSets` a moment after the editor closes. */
function useScrollToSavedSet(listRef, lashSets, savedSetId) {
  const setIndex = lashSets.findIndex(({id}) => id === savedSetId);
  useEffect(() => {
    if (setIndex === 0) {
      listRef.current.scrollToOffset({offset: 0, animated: false});
    } else if (setIndex > 0) {
      listRef.current.scrollToIndex({index: setIndex - 1, viewPosition: 0.5, animated: false});
    }
  }, [listRef, savedSetId, setIndex]);
}

/**
 * The last set's card, then the earlier sets, virtualized.
 *
 * @param {object} props
 * @param {import('../../../Types').Client} props.client
 * @param {ReturnType<import('../../../context').useClientRecords>} props.records
 * @param {string} [props.savedSetId] A route parameter, which is cleared once the user scrolls away.
 * @param {import('react-native').ViewStyle} props.columnStyle
 * @param {import('react').ReactNode} [props.beforeLastSet]
 * @param {import('react').ReactNode} [props.afterLastSet]
 * @param {import('react-native').ScrollViewProps['onScroll']} [props.onScroll]
 */
export function SetTimeline({client, records, savedSetId, columnStyle, beforeLastSet, afterLastSet, onScroll}) {
  const clientId = client.id;
  const navigation = useNavigation();
  const today = useToday();
  const isFirstSync = useIsFirstSync();
  const listRef = useRef(null);
  const {status, lashSets, photosBySetId, retry} = records;
  const [lastSet] = lashSets;
  const earlierSets = useMemo(() => lashSets.slice(1), [lashSets]);
  useScrollToSavedSet(listRef, lashSets, savedSetId);

  const openSet = useCallback(
    lashSetId => navigation.navigate('SetDetail', {clientId, lashSetId}),
    [navigation, clientId],
  );

  function renderRow({item, index}) {
    return (
      <View style={[columnStyle, styles.row]}>
        <SetTimelineRow
          lashSet={item}
          previousSet={earlierSets[index + 1]}
          photos={photosBySetId.get(item.id)}
          today={today}
          onOpen={openSet}
        />
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={earlierSets}
      renderItem={renderRow}
      keyExtractor={lashSet => lashSet.id}
      maintainVisibleContentPosition={{disabled: true}}
      onScroll={onScroll}
      onScrollBeginDrag={() => savedSetId && navigation.setParams({savedSetId: undefined})}
      ListHeaderComponent={
        <View style={[columnStyle, styles.row, styles.header]}>
          {beforeLastSet}
          <FirstSyncNotice />
          {status === 'loading' && !lastSet && <LastSetSkeleton />}
          {status === 'failed' && <ReadFailedNotice onRetry={retry} />}
          {status === 'ready' && !lastSet && !isFirstSync && <NoSetsCard />}
          {lastSet && <LastSetCard client={client} records={records} today={today} onOpen={openSet} />}
          {afterLastSet}
          <SetLimitHint clientId={clientId} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {paddingBottom: CARD_GAP},
  header: {gap: CARD_GAP, paddingTop: SPACING.xs},
});
