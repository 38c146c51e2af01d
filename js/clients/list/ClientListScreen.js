import {StyleSheet, View} from 'react-native';
import {useFreeLimits} from '../../billing/useFreeLimits';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {DraftNotice} from '../../sets/DraftNotice';
import {strings} from '../../strings';
import {CONTENT_COLUMN_STYLE, SPACING} from '../../theme';
import {ClientListHeader} from './partials/ClientListHeader';
import {ClientRows} from './partials/ClientRows';
import {EmptyClientList} from './partials/EmptyClientList';
import {FilterChips} from './partials/FilterChips';
import {FirstSyncNotice} from './partials/FirstSyncProgress';
import {NewClientButton} from './partials/NewClientButton';
import {SearchField} from './partials/SearchField';
import {useClientList} from './useClientList';

export function ClientListScreen() {
  const {today, query, setQuery, terms, isSearching, filterName, setFilterName, entriesByFilter, visibleEntries} =
    useClientList();
  const {openNewClientForm} = useFreeLimits();
  const hasClients = entriesByFilter.all.length > 0;
  const hasRows = visibleEntries.length > 0;

  return (
    <Screen>
      <View style={styles.controls}>
        <ClientListHeader />
        <SearchField query={query} onChange={setQuery} />
        {(hasClients || isSearching) && <FirstSyncNotice />}
        {!isSearching && <DraftNotice />}
        {!isSearching && hasClients && (
          <FilterChips entriesByFilter={entriesByFilter} selectedFilterName={filterName} onSelect={setFilterName} />
        )}
        {isSearching && hasRows && (
          <Text aria-live="polite" variant="label" color="onSurfaceVariant" style={styles.matchCount}>
            {strings.clients.search.formatMatchCount(visibleEntries.length)}
          </Text>
        )}
      </View>
      {hasRows ? (
        <ClientRows entries={visibleEntries} terms={terms} filterName={filterName} today={today} />
      ) : (
        <EmptyClientList
          query={isSearching ? query : null}
          filterName={hasClients ? filterName : 'all'}
          onAddClient={openNewClientForm}
          onClearFilter={() => setFilterName('all')}
        />
      )}
      <NewClientButton onPress={() => openNewClientForm()} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {...CONTENT_COLUMN_STYLE, gap: SPACING.sm, paddingBottom: SPACING.sm},
  matchCount: {marginTop: SPACING.sm},
});
