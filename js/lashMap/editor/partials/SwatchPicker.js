import {StyleSheet, View} from 'react-native';
import {KeyRow} from '../../../components/KeyTile';
import {Touchable} from '../../../components/Touchable';
import {strings} from '../../../strings';
import {MIN_TOUCH_SIZE, RADII} from '../../../theme';

/**
 * @param {object} props
 * @param {{value: string, label: string, color: string}[]} props.options
 * @param {string} props.value
 * @param {(value: string) => void} props.onChange
 */
export function SwatchPicker({options, value, onChange}) {
  return (
    <KeyRow label={strings.lashMap.color} style={styles.row}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.button, option.value === value && styles.selected, {borderColor: option.color}]}>
          <View style={[styles.swatch, {backgroundColor: option.color}]} />
        </Touchable>
      ))}
    </KeyRow>
  );
}

const styles = StyleSheet.create({
  row: {justifyContent: 'space-around'},
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
  },
  selected: {borderWidth: 2},
  swatch: {width: 34, height: 34, borderRadius: RADII.pill},
});
