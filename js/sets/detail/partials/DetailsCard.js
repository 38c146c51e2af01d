import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {strings} from '../../../strings';
import {SPACING, useTheme} from '../../../theme';
import {listSetFields} from '../listSetFields';
import {ValueList} from './ValueList';

const ROW_FIELD_NAMES = [
  'date',
  'styleName',
  'type',
  'visitType',
  'durationMin',
  'retentionPercent',
  'glue',
  'glueBatch',
  'humidityPercent',
];
const PARAGRAPH_FIELD_NAMES = ['products', 'notes'];

/** @param {{lashSet: object}} props */
export function DetailsCard({lashSet}) {
  const {colors} = useTheme();
  return (
    <Card style={styles.card}>
      <ValueList title={strings.setDetail.details} rows={listSetFields(lashSet, ROW_FIELD_NAMES)} />
      {listSetFields(lashSet, PARAGRAPH_FIELD_NAMES).map(({label, value}) => (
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
