import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card} from '../components/Card';
import {useIsSmallPhone} from '../components/Screen';
import {Text} from '../components/Text';
import {strings} from '../strings';
import {SPACING} from '../theme';
import {listTrays} from './trays';

// `nameWidth` fits the longest name, "Purple 10D", at the default text size.
const REGULAR_TEXT = {variant: 'body', strongVariant: 'bodyStrong', nameWidth: 84};
const COMPACT_TEXT = {variant: 'caption', strongVariant: 'label', nameWidth: 72};

/**
 * Lists the lashes to lay out for a map.
 *
 * @param {object} props
 * @param {import('./zones').LashMap} props.map
 * @param {boolean} [props.isPanel] Fills the parent's height, with an empty state when `map` needs no trays.
 */
export function TraysCard({map, isPanel = false}) {
  const {fontScale} = useWindowDimensions();
  // On a small phone, five lengths fit on one line only in the compact text.
  const isCompact = useIsSmallPhone();
  const {variant, strongVariant, nameWidth} = isCompact ? COMPACT_TEXT : REGULAR_TEXT;
  const minWidth = nameWidth * fontScale;
  const trays = listTrays(map);
  if (trays.length === 0 && !isPanel) {
    return null;
  }
  return (
    <Card style={[isCompact ? styles.compactCard : styles.card, isPanel && styles.panel]}>
      <Text role="heading" variant="cardTitle">
        {strings.lashMap.trays}
      </Text>
      {trays.length === 0 && (
        <Text color="onSurfaceVariant" isCentered style={styles.emptyText}>
          {strings.lashMap.emptyTrays}
        </Text>
      )}
      {trays.flatMap(({name, groups}) =>
        groups.map(({label, value}, groupIndex) => (
          <View key={`${name} ${label}`} accessible style={styles.row}>
            <Text variant={strongVariant} style={{minWidth}}>
              {groupIndex === 0 ? name : ''}
            </Text>
            <Text variant={variant} color="onSurfaceVariant" style={isPanel && {minWidth}}>
              {label}
            </Text>
            <Text variant={strongVariant} style={[styles.lengths, isPanel && styles.panelLengths, {minWidth}]}>
              {value}
            </Text>
          </View>
        )),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs},
  compactCard: {gap: 1, paddingVertical: SPACING.sm},
  panel: {flexGrow: 1},
  emptyText: {marginVertical: 'auto', paddingBottom: SPACING.xl},
  // With large text the lengths move under their tray.
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs},
  lengths: {flex: 1, paddingLeft: SPACING.xs, textAlign: 'right'},
  // With `isPanel`, right-aligned lengths would be up to 600 pt from their label.
  panelLengths: {textAlign: 'left'},
});
