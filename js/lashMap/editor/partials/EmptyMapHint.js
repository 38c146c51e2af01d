import {StyleSheet} from 'react-native';
import {Text} from '../../../components/Text';
import {strings} from '../../../strings';
import {RADII, SHADOWS, SPACING, useTheme} from '../../../theme';

/** Says how to begin, over the wedges of a map that has no filled zone. */
export function EmptyMapHint() {
  const {colors} = useTheme();
  return (
    <Text
      variant="label"
      isCentered
      maxFontSizeMultiplier={1.3}
      style={[styles.hint, {backgroundColor: colors.surface}]}>
      {strings.lashMap.editor.emptyHint}
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: '20%',
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.button,
    boxShadow: SHADOWS.low,
  },
});
