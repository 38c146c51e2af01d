import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {FirstSyncNotice} from '../../syncStatus/FirstSyncProgress';
import {Screen} from '../../components/Screen';
import {DraftNotice} from '../../sets/DraftNotice';
import {CONTENT_COLUMN_STYLE, SPACING} from '../../theme';
import {ClientListHeader} from './partials/ClientListHeader';
import {ClientRows} from './partials/ClientRows';
import {EmptyClientList} from './partials/EmptyClientList';
import {FilterChips} from './partials/FilterChips';
import {MatchCount} from './partials/MatchCount';
import {NewClientButton} from './partials/NewClientButton';
import {SearchField} from './partials/SearchField';
import {useClientList} from './useClientList';

export function ClientListScreen() {
  const {today, query, setQuery, terms, isSearching, filterName, setFilterName, entriesByFilter, visibleEntries} =
    useClientList();
  const [isTyping, setIsTyping] = useState(false);
  const hasClients = entriesByFilter.all.length > 0;
  const hasRows = visibleEntries.length > 0;

  return (
    <Screen>
      <View style={styles.controls}>
        <ClientListHeader />
        <SearchField query={query} onChange={setQuery} onFocusChange={setIsTyping} />
        {(hasClients || isSearching) && <FirstSyncNotice />}
        {!isSearching && <DraftNotice />}
        {!isSearching && hasClients && (
          <FilterChips entriesByFilter={entriesByFilter} selectedFilterName={filterName} onSelect={setFilterName} />
        )}
        {isSearching && hasRows && <MatchCount matchCount={visibleEntries.length} />}
      </View>
      {hasRows ? (
        <ClientRows entries={visibleEntries} terms={terms} filterName={filterName} today={today} isTyping={isTyping} />
      ) : (
        <EmptyClientList
          query={isSearching ? query : null}
          filterName={hasClients ? filterName : 'all'}
          onClearFilter={() => setFilterName('all')}
        />
      )}
      <NewClientButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {...CONTENT_COLUMN_STYLE, gap: SPACING.sm, paddingBottom: SPACING.sm},
});
