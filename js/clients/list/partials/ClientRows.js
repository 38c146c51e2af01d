import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {memo, useCallback, useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ClientLimitHint} from '../../../billing/LimitHint';
import {ListCard} from '../../../components/ListCard';
import {ListRow} from '../../../components/ListRow';
import {useIsFirstSync} from '../../../context';
import {strings} from '../../../strings';
import {CONTENT_COLUMN_STYLE, SPACING} from '../../../theme';
import {ClientRow} from './ClientRow';
import {NEW_CLIENT_BUTTON_CLEARANCE} from './NewClientButton';
import {SyncRefreshControl} from './SyncRefreshControl';

/** Continues the search for `query` in the sets and notes. */
function RecordSearchRow({query}) {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon="text-search"
        title={strings.recordSearch.label}
        hasChevron
        onPress={() => navigation.navigate('RecordSearch', {query})}
      />
    </ListCard>
  );
}

function ListFooter({query}) {
  const paddingBottom = useSafeAreaInsets().bottom + NEW_CLIENT_BUTTON_CLEARANCE;
  return (
    <View style={[styles.footer, {paddingBottom}]}>
      {query !== null && <RecordSearchRow query={query} />}
      <ClientLimitHint />
    </View>
  );
}

/**
 * @param {object} props
 * @param {import('../../clientIndex').ClientEntry[]} props.entries
 * @param {string | null} props.query Null when no search is active.
 * @param {string[]} props.terms The search terms. A change scrolls to the top.
 * @param {string} props.filterName A change scrolls to the top.
 * @param {string} props.today
 */
export const ClientRows = memo(function ClientRows({entries, query, terms, filterName, today}) {
  const navigation = useNavigation();
  const openClient = useCallback(clientId => navigation.navigate('ClientDetail', {clientId}), [navigation]);
  const isFirstSync = useIsFirstSync();
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [terms, filterName]);

  function renderRow({item, index}) {
    return (
      <ClientRow
        entry={item}
        terms={terms}
        today={today}
        isAgeInDays={filterName === 'infillDue' && terms.length === 0}
        isFirstSync={isFirstSync}
        isFirst={index === 0}
        isLast={index === entries.length - 1}
        onOpen={openClient}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={entry => entry.client.id}
      renderItem={renderRow}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={styles.content}
      ListFooterComponent={<ListFooter query={query} />}
    />
  );
});

const styles = StyleSheet.create({
  content: CONTENT_COLUMN_STYLE,
  footer: {gap: SPACING.sm, paddingTop: SPACING.sm},
});
