import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {ANIMATION_DURATION_MS, RADII, useTheme} from '../theme';

const THUMB_TRAVEL = 20;

/**
 * Draws a switch. The row around it is the control: a `Touchable` or `ListRow` with `role="switch"` and `aria-checked`.
 *
 * @param {{isOn: boolean, color?: string}} props `color` is the token of the track when it is on.
 */
export function Switch({isOn, color = 'primary'}) {
  const {colors} = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: ANIMATION_DURATION_MS})}],
  }));
  return (
    <View style={[styles.track, {backgroundColor: isOn ? colors[color] : colors.outline}]}>
      <Animated.View style={[styles.thumb, {backgroundColor: colors.switchThumb}, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {width: 52, padding: 2, borderRadius: RADII.pill},
  thumb: {width: 28, height: 28, borderRadius: RADII.pill},
});
