import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII, SPACING, useTheme} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {TONES} from './tones';

/** @param {{label: string, tone?: import('./tones').Tone, icon?: string}} props */
export const Badge = memo(function Badge({label, tone = 'primary', icon}) {
  const {colors} = useTheme();
  const {background, foreground} = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="badge" color={foreground} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
});
