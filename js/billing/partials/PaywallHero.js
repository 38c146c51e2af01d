import {StyleSheet, View} from 'react-native';
import {Logo} from '../../components/Logo';
import {Text} from '../../components/Text';
import {strings} from '../../strings';
import {SPACING, useTheme} from '../../theme';

const {paywall} = strings.billing;

/** @param {{limit?: 'clients' | 'sets', isCompact: boolean}} props `isCompact` omits the logo on a short screen. */
export function PaywallHero({limit = 'none', isCompact}) {
  const {colors} = useTheme();
  const {title, reason} = paywall.headings[limit];
  return (
    <View style={styles.hero}>
      {!isCompact && (
        <View style={[styles.logoTile, {backgroundColor: colors.brand}]}>
          <Logo size={84} />
        </View>
      )}
      <Text role="heading" variant={isCompact ? 'headline' : 'screenTitle'} isCentered maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      <Text variant={isCompact ? 'caption' : 'input'} color="onSurfaceVariant" isCentered style={styles.message}>
        {reason} {paywall.benefit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {alignItems: 'center', gap: SPACING.md},
  logoTile: {marginBottom: SPACING.xs, padding: SPACING.sm, borderRadius: 28},
  message: {maxWidth: 330},
});
