import {FlashList} from '@shopify/flash-list';
import {partition} from 'es-toolkit';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {strings} from '../../strings';
import {CONTENT_COLUMN_STYLE, SPACING} from '../../theme';
import {listAdditionWarnings} from '../listEntryRemarks';
import {EntryRow} from './EntryRow';
import {SelectionBar} from './SelectionBar';

const SCROLL_ANCHORING = {disabled: true};

/** Returns the non-empty lists of the preview. */
function groupEntries({additions, duplicates, invalidEntries}) {
  return [
    {key: 'additions', entries: additions, isSelectable: true},
    {key: 'adjusted', entries: additions.filter(entry => listAdditionWarnings(entry).length > 0), isSelectable: true},
    {key: 'duplicates', entries: partition(duplicates, entry => entry.duplicate.hasUnrecordedAllergy).flat()},
    {key: 'invalidEntries', entries: invalidEntries},
  ].filter(group => group.entries.length > 0);
}

/** The entries of `plan`, one group at a time, below `children`. */
export function EntryList({plan, selection, choices, isTable, children}) {
  const groups = useMemo(() => groupEntries(plan), [plan]);
  const [groupKey, setGroupKey] = useState(null);
  const visibleGroup = groups.find(group => group.key === groupKey) ?? groups[0];
  const {entries: entryStrings, filters} = strings.clientImport;

  const header = (
    <View style={styles.header}>
      {children}
      <ChipRow isWrapped role="radiogroup" aria-label={filters.label}>
        {groups.map(group => (
          <Chip
            key={group.key}
            label={`${filters[group.key]} ${group.entries.length}`}
            isSelected={group === visibleGroup}
            onPress={() => setGroupKey(group.key)}
          />
        ))}
      </ChipRow>
      {visibleGroup.key === 'additions' && <SelectionBar selection={selection} additionCount={plan.additions.length} />}
    </View>
  );

  function renderEntry({item: entry}) {
    return (
      <View style={styles.item}>
        <EntryRow
          entry={entry}
          choices={choices}
          formatLabel={isTable ? entryStrings.formatRowLabel : entryStrings.formatCardLabel}
          isSelected={selection.selectedEntries.has(entry)}
          onToggle={visibleGroup.isSelectable ? () => selection.toggleEntry(entry) : undefined}
        />
      </View>
    );
  }

  return (
    <FlashList
      data={visibleGroup.entries}
      renderItem={renderEntry}
      keyExtractor={entry => String(entry.number)}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
    />
  );
}

const styles = StyleSheet.create({
  header: {...CONTENT_COLUMN_STYLE, gap: SPACING.sm, paddingVertical: SPACING.sm},
  item: {...CONTENT_COLUMN_STYLE, paddingBottom: SPACING.sm},
});
