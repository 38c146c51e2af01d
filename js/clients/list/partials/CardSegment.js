import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {CONTENT_COLUMN_STYLE, RADII, useTheme} from '../../../theme';

/**
 * One row's part of a card that spans a virtualized list.
 *
 * @param {{isFirst: boolean, isLast: boolean, children: import('react').ReactNode}} props
 */
export function CardSegment({isFirst, isLast, children}) {
  const {colors} = useTheme();
  const colorStyle = {backgroundColor: colors.surface, borderColor: colors.outlineVariant};
  return (
    <View style={styles.column}>
      <View style={[styles.segment, isFirst ? styles.first : styles.following, isLast && styles.last, colorStyle]}>
        {children}
        {!isLast && <Divider bold style={styles.divider} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: CONTENT_COLUMN_STYLE,
  segment: {borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden'},
  first: {borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
  // Matches the first row's top border: FlashList ignores a 1 pt change of height, which would leave a gap.
  following: {paddingTop: 1},
  last: {borderBottomWidth: 1, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card},
  divider: {marginHorizontal: 14},
});
