import {useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {MIN_TOUCH_SIZE, RADII, useTheme} from '../../../theme';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 140;

/**
 * Steps once for a tap, and repeatedly while it is held, until it is released or disabled.
 *
 * @param {{icon: string, label: string, isDisabled: boolean, onStep: (options: {isRepeat: boolean}) => void}} props
 */
export function StepButton({icon, label, isDisabled, onStep}) {
  const {colors} = useTheme();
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
    <IconButton
      icon={icon}
      label={label}
      color="onPrimaryContainer"
      isDisabled={isDisabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onStep({isRepeat: false})}
      onLongPress={startRepeating}
      onPressOut={() => setIsHeld(false)}
      style={[styles.button, {backgroundColor: colors.primaryContainer}]}
    />
  );
}

const styles = StyleSheet.create({
  button: {width: '48%', minWidth: MIN_TOUCH_SIZE, borderRadius: RADII.button},
});
