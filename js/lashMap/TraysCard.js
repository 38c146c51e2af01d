import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card} from '../components/Card';
import {Text} from '../components/Text';
import {strings} from '../strings';
import {SPACING} from '../theme';
import {listTrays} from './trays';

// At the default text size, the width of the longest name, "Purple 10D".
const NAME_WIDTH = 84;

/**
 * Lists the lashes to lay out for a map. It renders nothing for a map that needs none.
 *
 * @param {{map: import('./zones').LashMap, style?: import('react-native').ViewStyle}} props
 */
export function TraysCard({map, style}) {
  const minWidth = NAME_WIDTH * useWindowDimensions().fontScale;
  const trays = listTrays(map);
  if (trays.length === 0) {
    return null;
  }
  return (
    <Card style={[styles.card, style]}>
      <Text role="heading" variant="cardTitle">
        {strings.lashMap.trays}
      </Text>
      {trays.flatMap(({name, groups}) =>
        groups.map(({label, value}, groupIndex) => (
          <View key={`${name} ${label}`} accessible style={styles.row}>
            <Text variant="bodyStrong" style={{minWidth}}>
              {groupIndex === 0 ? name : ''}
            </Text>
            <Text color="onSurfaceVariant">{label}</Text>
            <Text variant="bodyStrong" style={[styles.lengths, {minWidth}]}>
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
  // With large text the lengths move under their tray.
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs},
  lengths: {flex: 1, paddingLeft: SPACING.xs, textAlign: 'right'},
});
