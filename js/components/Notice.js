import {compact} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import {MAX_PINNED_WARNING_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING, useTheme} from '../theme';
import {Icon} from './Icon';
import {useIsLargeText} from './Screen';
import {Text} from './Text';
import {TONES} from './tones';
import {Touchable} from './Touchable';
import {useAnnouncement} from './useAnnouncement';

/**
 * An inline message. With large text, the action goes below it.
 *
 * @param {object} props
 * @param {string} props.message
 * @param {string} [props.messageLabel] The accessibility label of `message`, when it differs.
 * @param {string} [props.title]
 * @param {string} [props.icon]
 * @param {import('./tones').Tone} [props.tone]
 * @param {{label: string, onPress: () => void}} [props.action]
 * @param {boolean} [props.isPinned] Limits the font scale of a notice that does not scroll.
 * @param {boolean} [props.isAnnounced] Whether a screen reader speaks it. By default, the error and warning tones are.
 */
export function Notice({
  message,
  messageLabel,
  title,
  icon = 'alert-circle-outline',
  tone = 'error',
  action,
  isPinned,
  isAnnounced = tone === 'error' || tone === 'warning',
  style,
}) {
  const {colors} = useTheme();
  const {background, foreground} = TONES[tone];
  const isStacked = useIsLargeText() && Boolean(action);
  const maxFontScale = isPinned ? MAX_PINNED_WARNING_FONT_SCALE : undefined;
  useAnnouncement(isAnnounced ? compact([title, message]).join('. ') : null);
  return (
    <View style={[styles.notice, isStacked && styles.stackedNotice, {backgroundColor: colors[background]}, style]}>
      <Icon name={icon} size={20} color={foreground} />
      <View accessible role={isAnnounced ? 'alert' : undefined} style={[styles.text, isStacked && styles.stackedText]}>
        {title && (
          <Text variant="chip" color={foreground} maxFontSizeMultiplier={maxFontScale}>
            {title}
          </Text>
        )}
        <Text aria-label={messageLabel} variant="caption" color={foreground} maxFontSizeMultiplier={maxFontScale}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={[styles.action, isStacked && styles.stackedAction]}>
          <Text
            variant="chip"
            color={tone === 'neutral' ? 'primary' : foreground}
            isCentered
            maxFontSizeMultiplier={maxFontScale}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
  },
  text: {flex: 1, paddingVertical: SPACING.sm},
  action: {
    justifyContent: 'center',
    maxWidth: '63%',
    minHeight: MIN_TOUCH_SIZE,
    marginRight: -SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
  },
  stackedNotice: {flexWrap: 'wrap', rowGap: 0, paddingTop: SPACING.sm, paddingBottom: SPACING.xs},
  stackedText: {minWidth: '80%', paddingVertical: 0},
  stackedAction: {maxWidth: '100%', marginLeft: 'auto'},
});
