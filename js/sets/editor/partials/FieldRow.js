import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SPACING} from '../../../theme';

const MAX_ROW_FONT_SCALE = 1.3;

function getColumnStyle(widthRatio) {
  return widthRatio > 0 ? {flex: widthRatio} : styles.contentWidth;
}

/**
 * Fields side by side, or stacked when the text is enlarged.
 *
 * @param {{widthRatios: number[], children: import('react').ReactElement[]}} props A ratio of 0 fits the content.
 */
export function FieldRow({widthRatios, children}) {
  const isStacked = useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {children.map((field, fieldIndex) => (
        <View key={fieldIndex} style={!isStacked && getColumnStyle(widthRatios[fieldIndex])}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  contentWidth: {minWidth: '40%'},
  stack: {gap: SPACING.md},
});
