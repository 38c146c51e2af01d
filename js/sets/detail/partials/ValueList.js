import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {SPACING} from '../../../theme';

/**
 * A heading above rows that have a label on the left and a value on the right.
 *
 * @param {{title: string, rows: {label: string, value: string}[]}} props
 */
export function ValueList({title, rows}) {
  return (
    <View style={styles.list}>
      <Text role="heading" variant="cardTitle">
        {title}
      </Text>
      {rows.map(({label, value}) => (
        <View key={label} accessible style={styles.row}>
          <Text color="onSurfaceVariant">{label}</Text>
          <Text variant="bodyStrong" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: SPACING.xs},
  // A value that is too long for the row moves under its label.
  row: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.lg},
  value: {maxWidth: '100%'},
});
