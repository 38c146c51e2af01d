import {FlashList} from '@shopify/flash-list';
import {partition} from 'es-toolkit';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {Text} from '../../components/Text';
import {strings} from '../../strings';
import {CONTENT_COLUMN_STYLE, SPACING} from '../../theme';
import {listAdditionWarnings} from '../listEntryRemarks';
import {EntryRow} from './EntryRow';

/** Returns the non-empty lists of the preview. */
function groupEntries({additions, duplicates, invalidEntries}) {
  return [
    {key: 'additions', entries: additions, isSelectable: true},
    {key: 'adjusted', entries: additions.filter(entry => listAdditionWarnings(entry).length > 0), isSelectable: true},
    {key: 'duplicates', entries: partition(duplicates, entry => entry.duplicate.hasUnrecordedAllergy).flat()},
    {key: 'invalidEntries', entries: invalidEntries},
  ].filter(group => group.entries.length > 0);
}

function SelectionBar({selection, additionCount}) {
  const {formatSummary, selectAll, deselectAll} = strings.clientImport.selection;
  const selectedCount = selection.selectedEntries.size;
  const isAllSelected = selectedCount === additionCount;
  return (
    <View style={styles.selectionBar}>
      <Text variant="label" color="onSurfaceVariant" style={styles.selectionSummary}>
        {formatSummary(selectedCount, additionCount)}
      </Text>
      {!selection.isLimited && (
        <Button
          label={isAllSelected ? deselectAll : selectAll}
          variant="text"
          isCompact
          onPress={() => selection.setAllSelected(!isAllSelected)}
          style={styles.selectionButton}
        />
      )}
    </View>
  );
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
      maintainVisibleContentPosition={{disabled: true}}
    />
  );
}

const styles = StyleSheet.create({
  header: {...CONTENT_COLUMN_STYLE, gap: SPACING.sm, paddingVertical: SPACING.sm},
  item: {...CONTENT_COLUMN_STYLE, paddingBottom: SPACING.sm},
  selectionBar: {flexDirection: 'row', alignItems: 'center'},
  selectionSummary: {flex: 1},
  selectionButton: {marginVertical: -SPACING.sm, marginRight: -SPACING.md},
});
