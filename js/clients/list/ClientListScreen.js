import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useAnnouncement} from '../../components/useAnnouncement';
import {DraftNotice} from '../../sets/DraftNotice';
import {strings} from '../../strings';
import {FirstSyncNotice} from '../../syncStatus/FirstSyncProgress';
import {SyncFailureNotice, SyncStatusButton} from '../../syncStatus/SyncStatusButton';
import {CONTENT_COLUMN_STYLE, SPACING} from '../../theme';
import {SearchField} from '../search/SearchField';
import {ClientRows} from './partials/ClientRows';
import {EmptyClientList} from './partials/EmptyClientList';
import {FilterChips} from './partials/FilterChips';
import {NewClientButton} from './partials/NewClientButton';
import {useClientList} from './useClientList';

/** @param {{hasClients: boolean}} props */
const ClientListHeader = memo(function ClientListHeader({hasClients}) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={1.4} style={styles.title}>
        {strings.clients.list.title}
      </Text>
      <SyncStatusButton />
      {hasClients && (
        <IconButton
          icon="image-multiple-outline"
          label={strings.clients.gallery}
          onPress={() => navigation.navigate('Gallery')}
        />
      )}
      <IconButton
        icon="cog-outline"
        label={strings.clients.list.settings}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
});

function MatchCount({matchCount}) {
  const message = strings.clients.search.formatMatchCount(matchCount);
  useAnnouncement(message);
  return (
    <Text variant="label" color="onSurfaceVariant" style={styles.matchCount}>
      {message}
    </Text>
  );
}

export function ClientListScreen() {
  const {today, hasClients, query, setQuery, terms, filterName, setFilterName, entriesByFilter, visibleEntries} =
    useClientList();
  const isSearching = terms.length > 0;
  const hasRows = visibleEntries.length > 0;

  return (
    <Screen>
      <View style={styles.controls}>
        <ClientListHeader hasClients={hasClients} />
        <SearchField query={query} onChange={setQuery} />
        {(hasClients || isSearching) && <FirstSyncNotice />}
        {!isSearching && <SyncFailureNotice />}
        {!isSearching && <DraftNotice />}
        {!isSearching && hasClients && (
          <FilterChips entriesByFilter={entriesByFilter} selectedFilterName={filterName} onSelect={setFilterName} />
        )}
        {isSearching && hasRows && <MatchCount matchCount={visibleEntries.length} />}
      </View>
      {hasRows ? (
        <ClientRows
          entries={visibleEntries}
          query={isSearching ? query : null}
          terms={terms}
          filterName={filterName}
          today={today}
        />
      ) : (
        <EmptyClientList
          query={isSearching ? query : null}
          filterName={hasClients ? filterName : null}
          onSelectFilter={setFilterName}
        />
      )}
      <NewClientButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {...CONTENT_COLUMN_STYLE, gap: SPACING.sm, paddingBottom: SPACING.sm},
  matchCount: {marginTop: SPACING.sm},
  header: {flexDirection: 'row', alignItems: 'center', minHeight: 60, marginRight: -10},
  title: {flex: 1},
});
