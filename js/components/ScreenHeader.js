import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {strings} from '../strings';
import {MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACING} from '../theme';
import {IconButton} from './IconButton';
import {useColumnStyle} from './Screen';
import {Text} from './Text';

/**
 * @param {object} props
 * @param {boolean} [props.isModal] Shows Close and centers the title, instead of Back and a leading title.
 * @param {string} [props.title]
 * @param {string} [props.subtitle]
 * @param {import('react').ReactNode} [props.actions] Buttons at the trailing edge.
 * @param {import('react').ReactNode} [props.children] Takes the position of the title.
 */
export function ScreenHeader({isModal = false, title, subtitle, actions, children}) {
  const navigation = useNavigation();
  const columnStyle = useColumnStyle();
  return (
    <View style={[columnStyle, styles.header]}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-left'}
        label={isModal ? strings.common.close : strings.common.back}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.center}>
        {children}
        {title ? (
          <Text
            role="heading"
            variant="rowTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            isCentered={isModal}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="caption"
            color="onSurfaceVariant"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            isCentered={isModal}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 48,
    paddingHorizontal: 6,
  },
  center: {flex: 1},
  actions: {flexDirection: 'row', alignItems: 'center', minWidth: MIN_TOUCH_SIZE},
});
