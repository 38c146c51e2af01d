import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {Screen, useIsTablet} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useAnnouncement} from '../../components/useAnnouncement';
import {DraftNotice} from '../../sets/DraftNotice';
import {strings} from '../../strings';
import {FirstSyncNotice} from '../../syncStatus/FirstSyncProgress';
import {SyncFailureNotice} from '../../syncStatus/SyncStatusButton';
import {CONTENT_COLUMN_STYLE, SPACING} from '../../theme';
import {SearchField} from '../search/SearchField';
import {ClientListHeader} from './partials/ClientListHeader';
import {ClientRows} from './partials/ClientRows';
import {EmptyClientList} from './partials/EmptyClientList';
import {NewClientButton} from './partials/NewClientButton';
import {useClientList} from './useClientList';

// More chips fit on one line of a tablet only when they are compact.
const MAX_REGULAR_CHIP_COUNT = 5;

function FilterChips({entriesByFilter, selectedFilterName, onSelect}) {
  const isWrapped = useIsTablet();
  const isCompact = isWrapped && Object.keys(entriesByFilter).length > MAX_REGULAR_CHIP_COUNT;
  const rowRef = useRef(null);

  // The row is mounted again after a search, and would hide the filter that still narrows the list.
  function scrollToChip({nativeEvent: {layout}}) {
    rowRef.current.scrollTo({x: Math.max(layout.x - SPACING.xl, 0), animated: false});
  }

  return (
    <ChipRow ref={rowRef} isWrapped={isWrapped} role="radiogroup" aria-label={strings.clients.filters.label}>
      {Object.entries(entriesByFilter).map(([filterName, entries]) => (
        <Chip
          key={filterName}
          label={`${strings.clients.filters.names[filterName]} ${entries.length}`}
          isCompact={isCompact}
          isSelected={filterName === selectedFilterName}
          onPress={() => onSelect(filterName)}
          onLayout={filterName === selectedFilterName && !isWrapped ? scrollToChip : undefined}
        />
      ))}
    </ChipRow>
  );
}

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
});
