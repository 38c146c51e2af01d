import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SPACING} from '../../../theme';

const MAX_ROW_FONT_SCALE = 1.3;

/**
 * Fields side by side, or stacked when the text is enlarged.
 *
 * @param {{widthRatios: number[], children: import('react').ReactElement[]}} props
 */
export function FieldRow({widthRatios, children}) {
  const isStacked = useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {children.map((field, fieldIndex) => (
        <View key={fieldIndex} style={!isStacked && {flex: widthRatios[fieldIndex]}}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  stack: {gap: SPACING.md},
});
