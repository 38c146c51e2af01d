import {StyleSheet, View} from 'react-native';
import {RADII, SPACING, useTheme} from '../theme';
import {Touchable} from './Touchable';

/**
 * @param {object} props Also takes the props of `View`.
 * @param {() => void} [props.onPress] Makes the whole card a button.
 */
export function Card({onPress, style, ...viewProps}) {
  const {colors} = useTheme();
  const cardStyle = [styles.card, {backgroundColor: colors.surface, borderColor: colors.outlineVariant}, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
});
