import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useCallback, useEffect, useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {SetLimitHint} from '../../../billing/LimitHint';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useToday} from '../../../components/useToday';
import {useIsFirstSync} from '../../../context';
import {EyeIllustration} from '../../../lashMap/EyeIllustration';
import {LastSetCard} from '../../../sets/LastSetCard';
import {SetTimelineRow} from '../../../sets/SetTimelineRow';
import {strings} from '../../../strings';
import {FirstSyncNotice} from '../../../syncStatus/FirstSyncProgress';
import {RADII, SPACING, useTheme} from '../../../theme';
import {ReadFailedNotice} from '../../partials/ReadFailedNotice';

const CARD_GAP = 10;
// The heading, the title, the map and the summary.
const SKELETON_BLOCKS = [{width: '55%', height: 12}, {width: '35%', height: 20}, {flex: 1}, {width: '50%', height: 16}];

/** The shape of the last set's card. The read takes a few frames, in which a spinner would only flicker. */
function LastSetSkeleton() {
  const {colors} = useTheme();
  return (
    <Card accessible role="progressbar" aria-label={strings.common.loading} style={styles.skeleton}>
      {SKELETON_BLOCKS.map((blockStyle, blockIndex) => (
        <View key={blockIndex} style={[styles.skeletonBlock, blockStyle, {backgroundColor: colors.surfaceVariant}]} />
      ))}
    </Card>
  );
}

function NoSetsCard() {
  return (
    <Card style={styles.noSets}>
      <EyeIllustration width={180} />
      <Text role="heading" variant="cardTitle" isCentered>
        {strings.clients.detail.noSetsTitle}
      </Text>
      <Text color="onSurfaceVariant" isCentered style={styles.noSetsMessage}>
        {strings.clients.detail.noSetsMessage}
      </Text>
    </Card>
  );
}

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
  skeleton: {gap: SPACING.sm, height: 234, paddingVertical: SPACING.lg},
  skeletonBlock: {borderRadius: RADII.photo},
  noSets: {alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xl},
  noSetsMessage: {maxWidth: 280},
});
