import {ScrollView, StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {useBottomInset} from '../../../components/useBottomInset';
import {CONTENT_COLUMN_STYLE, RADII, SHADOWS, SPACING, useTheme} from '../../../theme';

// The height of either mode's controls at the default text size, so that the eyes stay in place when the mode changes.
const MIN_CONTENT_HEIGHT = 206;

/** The panel at the bottom of the Map editor. It scrolls only when large text makes it taller than its space. */
export function ControlPanel({children}) {
  const {colors} = useTheme();
  const paddingBottom = useBottomInset(SPACING.md);
  return (
    <View style={[styles.panel, {paddingBottom, backgroundColor: colors.surface}]}>
      <ScrollView persistentScrollbar alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </View>
  );
}

/** The heading of the control panel. It stays on one line with large text, to leave the height to the controls. */
export function PanelTitle({style, children}) {
  return (
    <Text role="heading" variant="cardTitle" isCentered numberOfLines={1} adjustsFontSizeToFit style={style}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  panel: {flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, boxShadow: SHADOWS.high},
  content: {...CONTENT_COLUMN_STYLE, minHeight: MIN_CONTENT_HEIGHT, paddingTop: SPACING.xs, paddingBottom: SPACING.md},
});
