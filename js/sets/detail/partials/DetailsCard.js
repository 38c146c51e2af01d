import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {strings} from '../../../strings';
import {SPACING, useTheme} from '../../../theme';
import {listFieldValues, listSectionFields} from '../../../domain/lashSetFields';

const FIELDS = listSectionFields('glue', 'details', 'extras');

function DetailRow({field: {label, value, isMultiline}}) {
  const {colors} = useTheme();
  return (
    <View accessible style={[styles.row, !isMultiline && styles.line, {borderColor: colors.outlineVariant}]}>
      <Text color="onSurfaceVariant">{label}</Text>
      <Text selectable={isMultiline} variant={isMultiline ? 'body' : 'bodyStrong'} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

/**
 * The fields that neither the header nor the recipe shows. Renders nothing when they are all empty.
 *
 * @param {{lashSet: import('../../../Types').LashSet}} props
 */
export function DetailsCard({lashSet}) {
  const fields = listFieldValues(lashSet, FIELDS);
  if (fields.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="cardTitle" style={styles.title}>
        {strings.setDetail.details}
      </Text>
      {fields.map(field => (
        <DetailRow key={field.name} field={field} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: SPACING.xs},
  title: {marginBottom: SPACING.sm},
  row: {paddingVertical: SPACING.md, borderTopWidth: 1},
  // A value that is too long for the line moves under its label.
  line: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.lg},
  value: {maxWidth: '100%'},
});
