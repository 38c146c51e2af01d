import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Text} from '../../components/Text';
import {formatLongDate} from '../../domain/dates';
import {strings} from '../../strings';
import {SPACING} from '../../theme';
import {parseDate} from '../file/importDates';
import {getColumnTitle} from './ColumnSheet';

const DATE_ORDERS = ['dayFirst', 'monthFirst'];

/** Asks how to read a column whose values do not settle the order of day and month. */
export function DateOrderCard({column, onChange}) {
  const {formatQuestion, formatScope} = strings.clientImport.dateOrder;
  const question = formatQuestion(column.ambiguousDate);
  const options = DATE_ORDERS.map(value => ({value, label: formatLongDate(parseDate(column.ambiguousDate, value))}));
  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong">{question}</Text>
      <SegmentedControl label={question} options={options} value={column.dateOrder} onChange={onChange} />
      <Text variant="caption" color="onSurfaceVariant">
        {formatScope(getColumnTitle(column))}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
});
