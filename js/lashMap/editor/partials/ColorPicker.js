import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../../components/Touchable';
import {strings} from '../../../strings';
import {MIN_TOUCH_SIZE, RADII, useTheme} from '../../../theme';
import {STROKE_COLORS} from '../../../theme/lashMapColors';

/** @param {{value: string, onChange: (color: string) => void}} props */
export function ColorPicker({value, onChange}) {
  const {colors, dark} = useTheme();
  return (
    <View role="radiogroup" aria-label={strings.lashMap.freehand.color} style={styles.row}>
      {Object.entries(STROKE_COLORS).map(([colorName, color]) => (
        <Touchable
          key={colorName}
          role="radio"
          aria-label={strings.lashMap.freehand.colors[colorName]}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={[styles.button, color === value && styles.selected, {borderColor: dark ? colors.onSurface : color}]}>
          <View style={[styles.swatch, {backgroundColor: color, borderColor: dark ? colors.outline : color}]} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'space-around'},
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
  },
  selected: {borderWidth: 2},
  swatch: {width: 34, height: 34, borderWidth: 1, borderRadius: RADII.pill},
});
