import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {TEXT_VARIANTS} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

/**
 * An icon that is centered on the first line of the caption beside it.
 *
 * @param {{name: string, color: string, fontScale: number}} props `fontScale` is the caption's.
 */
export function CaptionIcon({name, color, fontScale}) {
  return (
    <View style={[styles.icon, {height: TEXT_VARIANTS.caption.lineHeight * fontScale}]}>
      <Icon name={name} size={17} color={color} />
    </View>
  );
}

/**
 * @param {{icon: string, text: string, color?: string, maxFontScale?: number}} props `color` is a token of the theme.
 */
export function IconCaption({icon, text, color = 'onSurfaceVariant', maxFontScale}) {
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale ?? Infinity);
  return (
    <View style={styles.caption}>
      <CaptionIcon name={icon} color={color} fontScale={fontScale} />
      <Text
        variant="caption"
        color={color}
        numberOfLines={Math.round(2 * fontScale)}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {flexDirection: 'row', gap: 6},
  icon: {justifyContent: 'center'},
  text: {flex: 1},
});
