import {partition} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {strings} from '../../../strings';
import {SPACING, useTheme} from '../../../theme';
import {listFieldValues, listSectionFields} from '../../lashSetFields';
import {ValueList} from './ValueList';

/** @param {{lashSet: import('../../../Types').LashSet}} props */
export function DetailsCard({lashSet}) {
  const {colors} = useTheme();
  const values = listFieldValues(lashSet, listSectionFields('title', 'products', 'figures', 'notes'));
  const [paragraphs, rows] = partition(values, field => field.isMultiline);
  return (
    <Card style={styles.card}>
      <ValueList title={strings.setDetail.details} rows={rows} />
      {paragraphs.map(({label, value}) => (
        <View key={label} style={[styles.paragraph, {borderColor: colors.outlineVariant}]}>
          <Text variant="label" color="onSurfaceVariant">
            {label}
          </Text>
          <Text selectable>{value}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
  paragraph: {gap: 2, paddingTop: SPACING.md, borderTopWidth: 1},
});
