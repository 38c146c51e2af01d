import isEqual from 'fast-deep-equal';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../../components/Screen';
import {Stepper} from '../../../components/Stepper';
import {strings} from '../../../strings';
import {SPACING} from '../../../theme';

const PropertyStepper = memo(({property, applyEdit, stepState, ...stepperProps}) => (
  <Stepper
    {...strings.lashMap.steppers[property]}
    {...stepperProps}
    onStep={(direction, options) => applyEdit(state => stepState(state, property, direction), options)}
  />
));

/**
 * A stepper for each of `values`: up to three in a row, and four in two rows. A step that would change nothing is
 * disabled.
 *
 * @param {object} props
 * @param {import('../useMapEditor').MapEditor} props.editor
 * @param {Record<string, string>} props.values The text of each property.
 * @param {Record<string, string>} [props.labels] Replaces the usual label of a property.
 * @param {Function} props.stepState Takes the editor's state, a property and a direction, and returns the next state.
 */
export function StepperGrid({editor: {state, applyEdit}, values, labels, stepState}) {
  const isLargeText = useIsLargeText();
  const properties = Object.keys(values);
  const canStep = (property, direction) => !isEqual(stepState(state, property, direction), state);

  function getStyle(property) {
    if (isLargeText) {
      return styles.largeText;
    }
    if (properties.length === 3) {
      return property === 'thicknessMm' ? styles.wideThird : styles.third;
    }
    return styles.half;
  }

  return (
    <View style={styles.grid}>
      {properties.map(property => (
        <PropertyStepper
          key={property}
          property={property}
          label={labels?.[property] ?? strings.lashMap.steppers[property].label}
          value={values[property]}
          canDecrease={canStep(property, -1)}
          canIncrease={canStep(property, 1)}
          applyEdit={applyEdit}
          stepState={stepState}
          style={getStyle(property)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, columnGap: SPACING.md},
  largeText: {flexGrow: 1, flexBasis: 160},
  half: {flexGrow: 1, flexBasis: '40%'},
  third: {flexGrow: 1, flexBasis: 86},
  // "Thickness 0.05" is the longest text.
  wideThird: {flexGrow: 1, flexBasis: 104},
});
