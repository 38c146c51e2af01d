import {ActivityIndicator, StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {strings} from '../../strings';
import {GOOGLE_COLORS, RADII, SPACING, useTheme} from '../../theme';

function GoogleLogo() {
  return (
    <Svg aria-hidden width={20} height={20} viewBox="0 0 48 48" fill="none" strokeWidth={9.5}>
      <Path d="M37.3 10.1A19.25 19.25 0 0 0 6.7 15.6" stroke={GOOGLE_COLORS.red} />
      <Path d="M6.8 15.3A19.25 19.25 0 0 0 6.8 32.7" stroke={GOOGLE_COLORS.yellow} />
      <Path d="M6.7 32.4A19.25 19.25 0 0 0 36.4 38.7" stroke={GOOGLE_COLORS.green} />
      <Path d="M36.2 38.9A19.25 19.25 0 0 0 43.25 24.4H24" stroke={GOOGLE_COLORS.blue} />
    </Svg>
  );
}

/** @param {{isLoading: boolean, onPress: () => void}} props */
export function GoogleButton({isLoading, onPress}) {
  const {colors} = useTheme();
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={[styles.button, {borderColor: colors.outline}]}>
      {isLoading ? <ActivityIndicator aria-hidden color={colors.primary} /> : <GoogleLogo />}
      <Text variant="button" maxFontSizeMultiplier={1.6} style={styles.label}>
        {strings.auth.signInWithGoogle}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.button,
  },
  label: {flexShrink: 1},
});
