import {StyleSheet, View} from 'react-native';
import {useTheme} from '../theme';
import {Icon} from './Icon';
import {TONES} from './tones';

/**
 * An icon on a tinted rounded square.
 *
 * @param {{icon: string, tone?: import('./tones').Tone, size?: number}} props
 */
export function IconTile({icon, tone = 'primary', size = 44}) {
  const {colors} = useTheme();
  const {background, foreground} = TONES[tone];
  return (
    <View
      style={[styles.tile, {width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[background]}]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
