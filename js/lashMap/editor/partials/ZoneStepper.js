import isEqual from 'fast-deep-equal';
import {AccessibilityInfo, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from '../../../components/Text';
import {strings} from '../../../strings';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../../../theme';
import {findZone, formatThickness} from '../../zones';
import {applyZoneStep} from '../zoneEdits';
import {StepButton} from './StepButton';

const BUTTON_GAP = 2;
const MIN_STEPPER_WIDTH = 2 * MIN_TOUCH_SIZE + BUTTON_GAP;

const VALUE_FORMATTERS = {
  lengthMm: strings.lashMap.formatMillimeters,
  curl: curl => curl,
  thicknessMm: thicknessMm => strings.lashMap.formatMillimeters(formatThickness(thicknessMm)),
};

/**
 * Shows one value of the selected zone and steps it across the current scope.
 *
 * @param {{editor: import('../useMapEditor').MapEditor, property: keyof typeof VALUE_FORMATTERS}} props
 */
export function ZoneStepper({editor, property}) {
  const {fontScale} = useWindowDimensions();
  const {map, selection, setType} = editor;
  const {label, decrease, increase} = strings.lashMap.zones.steppers[property];

  function formatSelectedValue({zones}) {
    const zone = findZone(zones, selection.zoneId);
    return zone ? VALUE_FORMATTERS[property](zone[property]) : strings.lashMap.zones.emptyValue;
  }

  function getButtonProps(direction) {
    const step = {selection, property, direction, setType};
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
    <View role="group" aria-label={label} style={[styles.stepper, {flexBasis: MIN_STEPPER_WIDTH * fontScale}]}>
      <View accessible>
        <Text variant="caption" color="onSurfaceVariant" isCentered>
          {label}
        </Text>
        <Text variant="rowTitle" isCentered style={styles.value}>
          {formatSelectedValue(map)}
        </Text>
      </View>
      <View style={styles.buttons}>
        <StepButton icon="minus" label={decrease} {...getButtonProps(-1)} />
        <StepButton icon="plus" label={increase} {...getButtonProps(1)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {flexGrow: 1, gap: SPACING.xs},
  value: {fontSize: 20, lineHeight: 24},
  buttons: {flexDirection: 'row', gap: BUTTON_GAP, borderRadius: RADII.button, overflow: 'hidden'},
});
