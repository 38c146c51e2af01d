import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useCallback, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {SetLimitHint} from '../../../billing/LimitHint';
import {FirstSyncNotice} from '../../../syncStatus/FirstSyncProgress';
import {useToday} from '../../../components/useToday';
import {useClientRecords, useIsFirstSync} from '../../../context';
import {LastSetCard} from '../../../sets/LastSetCard';
import {SetTimelineRow} from '../../../sets/SetTimelineRow';
import {CONTENT_COLUMN_STYLE} from '../../../theme';
import {ReadFailedNotice} from '../../partials/ReadFailedNotice';
import {ClientTitle} from './ClientTitle';
import {LastSetSkeleton} from './LastSetSkeleton';
import {NoSetsCard} from './NoSetsCard';

const CARD_GAP = 10;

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
  const clientRecords = useClientRecords(clientId);
  const navigation = useNavigation();
  const today = useToday();
  const isFirstSync = useIsFirstSync();
  const {status, lashSets, photosBySetId, retry} = clientRecords;
  const [lastSet] = lashSets;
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
    <FlashList
      data={earlierSets}
      renderItem={renderRow}
      keyExtractor={lashSet => lashSet.id}
      maintainVisibleContentPosition={{disabled: true}}
      onScroll={event => onScroll(event.nativeEvent.contentOffset.y)}
      ListHeaderComponent={
        <View style={[styles.row, styles.header]}>
          <ClientTitle client={client} clientRecords={clientRecords} />
          <FirstSyncNotice />
          {children}
          {status === 'loading' && !lastSet && <LastSetSkeleton />}
          {status === 'failed' && <ReadFailedNotice onRetry={retry} />}
          {status === 'ready' && !lastSet && !isFirstSync && <NoSetsCard />}
          {lastSet && <LastSetCard {...getSetProps(lastSet)} />}
          <SetLimitHint clientId={clientId} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {...CONTENT_COLUMN_STYLE, paddingBottom: CARD_GAP},
  header: {gap: CARD_GAP, paddingTop: 6},
});
