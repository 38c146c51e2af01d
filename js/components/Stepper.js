import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {FONT_FAMILIES, MIN_TOUCH_SIZE, SPACING} from '../theme';
import {KeyRow, KeyTile, TILE_INSET} from './KeyTile';
import {Text} from './Text';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 140;
// Two steppers still fit side by side on a phone.
const MAX_FONT_SCALE = 1.5;

/** Steps once for a tap, and repeatedly while it is held, until it is released or disabled. */
function StepButton({icon, label, isDisabled, onStep}) {
  const [isHeld, setIsHeld] = useState(false);

  const repeatStep = useEffectEvent(() => {
    if (isDisabled) {
      setIsHeld(false);
    } else {
      onStep({isRepeat: true});
    }
  });

  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  function startRepeating() {
    onStep({isRepeat: false});
    setIsHeld(true);
  }

  return (
    <KeyTile
      isTonal
      icon={icon}
      aria-label={label}
      isDisabled={isDisabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onStep({isRepeat: false})}
      onLongPress={startRepeating}
      onPressOut={() => setIsHeld(false)}
    />
  );
}

/**
 * A labeled value above a minus and a plus button. The screen reader speaks the value after each step.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.value
 * @param {string} props.decreaseLabel The accessibility label of the minus button.
 * @param {string} props.increaseLabel
 * @param {boolean} [props.canDecrease]
 * @param {boolean} [props.canIncrease]
 * @param {(direction: 1 | -1, options: {isRepeat: boolean}) => void} props.onStep `isRepeat` while a button is held.
 */
export function Stepper({
  label,
  value,
  decreaseLabel,
  increaseLabel,
  canDecrease = true,
  canIncrease = true,
  onStep,
  style,
}) {
  const hasSteppedRef = useRef(false);

  useEffect(() => {
    if (hasSteppedRef.current) {
      hasSteppedRef.current = false;
      AccessibilityInfo.announceForAccessibility(value);
    }
  }, [value]);

  function stepValue(direction, options) {
    hasSteppedRef.current = true;
    onStep(direction, options);
  }

  return (
    <View role="group" aria-label={label} style={[styles.stepper, style]}>
      <View accessible style={styles.text}>
        <Text
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.label}>
          {label}
        </Text>
        <Text variant="button" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.value}>
          {value}
        </Text>
      </View>
      <KeyRow>
        <StepButton
          icon="minus"
          label={decreaseLabel}
          isDisabled={!canDecrease}
          onStep={options => stepValue(-1, options)}
        />
        <StepButton
          icon="plus"
          label={increaseLabel}
          isDisabled={!canIncrease}
          onStep={options => stepValue(1, options)}
        />
      </KeyRow>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {minWidth: 2 * (MIN_TOUCH_SIZE - TILE_INSET)},
  text: {flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', gap: SPACING.xs},
  label: {flexShrink: 1},
  value: {flexShrink: 0, fontFamily: FONT_FAMILIES.bold},
});
