import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {SetLimitHint} from '../../../billing/LimitHint';
import {LoadingState} from '../../../components/LoadingState';
import {useToday} from '../../../components/useToday';
import {LastSetCard} from '../../../sets/LastSetCard';
import {SetTimelineRow} from '../../../sets/SetTimelineRow';
import {CONTENT_COLUMN_STYLE} from '../../../theme';
import {ReadFailedNotice} from '../../partials/ReadFailedNotice';
import {NoSetsCard} from './NoSetsCard';

const CARD_GAP = 10;

/**
 * The scrolling part of Client detail: `children`, the last set's card, then the earlier sets, virtualized.
 *
 * @param {object} props
 * @param {string} props.clientId
 * @param {ReturnType<import('../../../context').useClientRecords>} props.clientRecords
 * @param {(scrollOffset: number) => void} props.onScroll
 * @param {import('react').ReactNode} props.children
 */
export function SetTimeline({clientId, clientRecords, onScroll, children}) {
  const navigation = useNavigation();
  const today = useToday();
  const {status, lashSets, photosBySetId, retry} = clientRecords;
  const [lastSet] = lashSets;
  const earlierSets = useMemo(() => lashSets.slice(1), [lashSets]);

  function getSetProps(lashSet) {
    return {
      lashSet,
      photos: photosBySetId.get(lashSet.id),
      today,
      onPress: () => navigation.navigate('SetDetail', {clientId, lashSetId: lashSet.id}),
    };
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
      keyExtractor={lashSet => lashSet.id}
      renderItem={renderRow}
      onScroll={event => onScroll(event.nativeEvent.contentOffset.y)}
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={
        <View style={[styles.row, styles.header]}>
          {children}
          {status === 'loading' && <LoadingState />}
          {status === 'failed' && <ReadFailedNotice onRetry={retry} />}
          {status === 'ready' && !lastSet && <NoSetsCard />}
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
