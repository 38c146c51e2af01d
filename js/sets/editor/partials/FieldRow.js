import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../../components/Screen';
import {SPACING} from '../../../theme';

function getColumnStyle(widthRatio) {
  return widthRatio > 0 ? {flex: widthRatio} : styles.contentWidth;
}

/**
 * Fields side by side, or stacked when the text is enlarged.
 *
 * @param {{widthRatios: number[], children: import('react').ReactElement[]}} props A ratio of 0 fits the content.
 */
export function FieldRow({widthRatios, children}) {
  const isStacked = useIsLargeText();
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
