import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {strings} from '../../strings';
import {SPACING} from '../../theme';

export function SelectionBar({selection, additionCount}) {
  const {formatSummary, selectAll, deselectAll} = strings.clientImport.selection;
  const selectedCount = selection.selectedEntries.size;
  const isAllSelected = selectedCount === additionCount;
  return (
    <View style={styles.bar}>
      <Text variant="label" color="onSurfaceVariant" style={styles.summary}>
        {formatSummary(selectedCount, additionCount)}
      </Text>
      {!selection.isLimited && (
        <Button
          label={isAllSelected ? deselectAll : selectAll}
          variant="text"
          isCompact
          onPress={() => selection.setAllSelected(!isAllSelected)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center'},
  summary: {flex: 1},
  button: {marginVertical: -SPACING.sm, marginRight: -SPACING.md},
});
