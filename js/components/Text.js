import {StyleSheet} from 'react-native';
import {Text as PaperText} from 'react-native-paper';
import {useTheme} from '../theme';

/**
 * @param {object} props Also takes the props of React Native's `Text`.
 * @param {string} [props.variant] A key of `TEXT_VARIANTS`.
 * @param {string} [props.color] A color token of the theme.
 * @param {boolean} [props.isCentered]
 */
export function Text({variant = 'body', color = 'onSurface', isCentered = false, style, ...textProps}) {
  const {colors} = useTheme();
  return (
    <PaperText
      variant={variant}
      style={[{color: colors[color]}, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
});
