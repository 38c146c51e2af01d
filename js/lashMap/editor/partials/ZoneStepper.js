import isEqual from 'fast-deep-equal';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {strings} from '../../../strings';
import {MIN_TOUCH_SIZE, SPACING} from '../../../theme';
import {findZone, formatThickness} from '../../zones';
import {applyZoneStep} from '../zoneEdits';
import {StepButton} from './StepButton';

const VALUE_FORMATTERS = {
  lengthMm: strings.lashMap.formatMillimeters,
  curl: curl => curl,
  thicknessMm: thicknessMm => strings.lashMap.formatMillimeters(formatThickness(thicknessMm)),
};

/**
 * Shows one value of the selected zone and steps it across the current scope.
 *
 * @param {object} props
 * @param {import('../useMapEditor').MapEditor} props.editor
 * @param {keyof typeof VALUE_FORMATTERS} props.property
 * @param {boolean} props.isStacked The stepper has a line of its own, with the buttons beside the value.
 */
export function ZoneStepper({editor, property, isStacked}) {
  const {map, selection, lashSetType} = editor;
  const {label, decrease, increase} = strings.lashMap.zones.steppers[property];

  function formatSelectedValue({zones}) {
    const zone = findZone(zones, selection.zoneId);
    return zone ? VALUE_FORMATTERS[property](zone[property]) : strings.lashMap.zones.emptyValue;
  }

  function getButtonProps(direction) {
    const step = {selection, property, direction, lashSetType};
    const steppedMap = applyZoneStep(map, step);
    return {
      isDisabled: isEqual(steppedMap, map),
      onStep: options => {
        editor.editMap(currentMap => applyZoneStep(currentMap, step), options);
        AccessibilityInfo.announceForAccessibility(formatSelectedValue(steppedMap));
      },
    };
  }

  return (
    <View role="group" aria-label={label} style={isStacked ? styles.line : styles.column}>
      <View accessible style={styles.text}>
        <Text variant="caption" color="onSurfaceVariant" isCentered={!isStacked}>
          {label}
        </Text>
        <Text variant="rowTitle" isCentered={!isStacked} numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
          {formatSelectedValue(map)}
        </Text>
      </View>
      <View style={[styles.buttons, isStacked && styles.lineButtons]}>
        <StepButton icon="minus" label={decrease} {...getButtonProps(-1)} />
        <StepButton icon="plus" label={increase} {...getButtonProps(1)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phone the gaps shrink, so that each button keeps its touch size.
  column: {width: '30%', minWidth: 2 * MIN_TOUCH_SIZE + 2, gap: SPACING.xs},
  line: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  lineButtons: {width: '40%'},
  text: {flexShrink: 1},
  value: {fontSize: 20, lineHeight: 24},
  buttons: {flexDirection: 'row', justifyContent: 'space-between'},
});
