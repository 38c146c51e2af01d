import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useOpenUrl} from '../../../components/useOpenUrl';
import {strings} from '../../../strings';
import {MIN_TOUCH_SIZE, RADII, SPACING, useTheme} from '../../../theme';
import {getContactUrls} from '../contactUrls';

const ACTION_ICONS = {call: 'phone-outline', text: 'message-outline', email: 'email-outline', profile: 'at'};

// With less window width than this for each action, its label goes under its icon.
const MIN_INLINE_ACTION_WIDTH = 90;

/** @param {{client: import('../../../Types').Client}} props */
export function ContactActions({client}) {
  const {colors} = useTheme();
  const {width, fontScale} = useWindowDimensions();
  const openUrl = useOpenUrl();
  const actions = Object.entries(getContactUrls(client));
  if (actions.length === 0) {
    return null;
  }

  const isInline = width / actions.length >= MIN_INLINE_ACTION_WIDTH * fontScale;
  return (
    <View style={styles.row}>
      {actions.map(([actionName, url]) => (
        <Touchable
          key={actionName}
          onPress={() => openUrl(url)}
          style={[styles.action, isInline && styles.inlineAction, {backgroundColor: colors.primaryContainer}]}>
          <Icon name={ACTION_ICONS[actionName]} size={18} color="onPrimaryContainer" />
          <Text variant="chip" color="onPrimaryContainer" maxFontSizeMultiplier={1.4}>
            {strings.clients.detail.contactActions[actionName]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  action: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  inlineAction: {flexDirection: 'row', gap: SPACING.xs},
});
