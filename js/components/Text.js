import {Text as NativeText, StyleSheet} from 'react-native';
import {TEXT_VARIANTS, useTheme} from '../theme';

/**
 * @param {object} props Also takes the props of React Native's `Text`.
 * @param {string} [props.variant] A key of `TEXT_VARIANTS`.
 * @param {string} [props.color] A color token of the theme.
 * @param {boolean} [props.isCentered]
 */
export function Text({variant = 'body', color = 'onSurface', isCentered = false, style, ...textProps}) {
  const {colors} = useTheme();
  const alignmentStyle = isCentered ? styles.centered : styles.leading;
  return <NativeText style={[styles[variant], alignmentStyle, {color: colors[color]}, style]} {...textProps} />;
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  leading: {textAlign: 'left'},
  centered: {textAlign: 'center'},
});
