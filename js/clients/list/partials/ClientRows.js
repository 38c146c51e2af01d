import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {memo, useCallback, useEffect, useRef} from 'react';
import {RefreshControl, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ClientLimitHint} from '../../../billing/LimitHint';
import {CONTENT_COLUMN_STYLE, SPACING, useTheme} from '../../../theme';
import {useManualSync} from '../useManualSync';
import {ClientRow} from './ClientRow';
import {NEW_CLIENT_BUTTON_CLEARANCE} from './NewClientButton';

/**
 * @param {object} props
 * @param {import('../../clientIndex').ClientEntry[]} props.entries
 * @param {string[]} props.terms The search terms. A change scrolls to the top.
 * @param {string} props.filterName A change scrolls to the top.
 * @param {string} props.today
 */
export const ClientRows = memo(function ClientRows({entries, terms, filterName, today}) {
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {isSyncing, startSync} = useManualSync();
  const paddingBottom = useSafeAreaInsets().bottom + NEW_CLIENT_BUTTON_CLEARANCE;
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [terms, filterName]);

  const openClient = useCallback(clientId => navigation.navigate('ClientDetail', {clientId}), [navigation]);

  function renderRow({item, index}) {
    return (
      <ClientRow
        entry={item}
        terms={terms}
        today={today}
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
      refreshControl={
        <RefreshControl
          refreshing={isSyncing}
          onRefresh={startSync}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
          tintColor={colors.primary}
        />
      }
      ListFooterComponent={
        <View style={[styles.footer, {paddingBottom}]}>
          <ClientLimitHint />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  footer: {...CONTENT_COLUMN_STYLE, paddingTop: SPACING.sm},
});
