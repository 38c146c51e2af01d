import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {useIsTablet} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {listFieldValues, listSectionFields} from '../../../domain/lashSetFields';
import {strings} from '../../../strings';
import {SPACING, useTheme} from '../../../theme';

const FIELDS = listSectionFields('glue', 'details', 'extras');

/** The glue and the batch open the search for the other sets that had them. */
function DetailRow({field: {label, value, section, isMultiline}}) {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const isSearchable = section === 'glue';
  const Container = isSearchable ? Touchable : View;
  const buttonProps = isSearchable && {
    accessibilityHint: strings.setDetail.searchHint,
    onPress: () => navigation.push('RecordSearch', {query: value}),
  };
  const isTablet = useIsTablet();
  const layoutStyle = !isMultiline && [styles.line, isTablet && styles.tabletRow];
  return (
    <Container accessible style={[styles.row, layoutStyle, {borderColor: colors.outlineVariant}]} {...buttonProps}>
      <Text color="onSurfaceVariant">{label}</Text>
      <View style={styles.value}>
        <Text
          selectable={isMultiline}
          variant={isMultiline ? 'body' : 'bodyStrong'}
          color={isSearchable ? 'primary' : 'onSurface'}
          style={styles.valueText}>
          {value}
        </Text>
        {isSearchable && <Icon name="magnify" size={18} color="primary" />}
      </View>
    </Container>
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
      <Text role="heading" variant="cardTitle">
        {strings.setDetail.details}
      </Text>
      <View style={styles.rows}>
        {fields.map(field => (
          <DetailRow key={field.name} field={field} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, paddingBottom: SPACING.xs},
  rows: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl},
  row: {width: '100%', paddingVertical: SPACING.md, borderTopWidth: 1},
  // A value that is too long for its line moves under its label.
  line: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.lg},
  // Two rows share a line. An odd one fills its line, so that every divider spans the card.
  tabletRow: {width: '40%', flexGrow: 1},
  value: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%'},
  valueText: {flexShrink: 1, minWidth: 0},
});
