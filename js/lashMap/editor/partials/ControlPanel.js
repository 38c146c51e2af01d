import {memo, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {TILE_INSET} from '../../../components/KeyTile';
import {Text} from '../../../components/Text';
import {useToastClearance} from '../../../components/ToastProvider';
import {useBottomInset} from '../../../components/useBottomInset';
import {strings} from '../../../strings';
import {
  CONTENT_COLUMN_STYLE,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADII,
  SHADOWS,
  SPACING,
  useTheme,
} from '../../../theme';

// The height of every mode's controls at the default text size, so that the eyes stay in place when the mode changes.
const MIN_CONTENT_HEIGHT = 232;

// An upright tablet has room for taller controls, with square keys.
const MIN_TALL_WINDOW_HEIGHT = 1000;
const TALL_CONTENT_HEIGHT = 340;

const KEYPAD_MIN_WIDTH = 7 * MIN_TOUCH_SIZE - 2 * TILE_INSET;

/** The panel at the bottom of the Map editor. It scrolls only when large text makes it taller than its space. */
export function ControlPanel({children}) {
  const {colors} = useTheme();
  const paddingBottom = useBottomInset(0);
  const windowSize = useWindowDimensions();
  const isTall = windowSize.height >= MIN_TALL_WINDOW_HEIGHT;
  const paddingHorizontal = Math.min(SPACING.lg, (windowSize.width - KEYPAD_MIN_WIDTH) / 2);
  const [height, setHeight] = useState(MIN_CONTENT_HEIGHT);
  useToastClearance(height - paddingBottom);
  return (
    <View
      style={[styles.panel, {paddingBottom, backgroundColor: colors.surface}]}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <ScrollView
        persistentScrollbar
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, isTall && styles.tallContent, {paddingHorizontal}]}>
        {children}
      </ScrollView>
    </View>
  );
}

/** The heading of the control panel. It stays on one line with large text, to leave the height to the controls. */
export function PanelTitle({style, children}) {
  return (
    <Text
      role="heading"
      variant="cardTitle"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={[styles.title, style]}>
      {children}
    </Text>
  );
}

const UndoButton = memo(({canUndo, onPress}) => (
  <IconButton icon="undo" label={strings.lashMap.editor.undo} isDisabled={!canUndo} onPress={onPress} />
));

/**
 * The first row of the panel. It ends with Undo, which therefore has the same position in every mode.
 *
 * @param {{editor: import('../useMapEditor').MapEditor, children: import('react').ReactNode}} props
 */
export function PanelHeader({editor, children}) {
  return (
    <View style={styles.header}>
      <View style={styles.headerContent}>{children}</View>
      <UndoButton canUndo={editor.canUndo} onPress={editor.undoLastEdit} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, boxShadow: SHADOWS.high},
  content: {...CONTENT_COLUMN_STYLE, minHeight: MIN_CONTENT_HEIGHT, paddingVertical: 5},
  tallContent: {minHeight: TALL_CONTENT_HEIGHT, gap: SPACING.xs, paddingVertical: SPACING.lg},
  title: {flexShrink: 1},
  header: {flexDirection: 'row', alignItems: 'center', gap: TILE_INSET, minHeight: 46, marginRight: -TILE_INSET},
  headerContent: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
});
