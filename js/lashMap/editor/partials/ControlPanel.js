import {memo, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {TILE_INSET} from '../../../components/KeyTile';
import {useBottomInset, useIsLargeText} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useToastClearance} from '../../../components/ToastProvider';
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

// Each fits the Lengths controls. Large text puts their steppers in two rows, and a tall window has square keys.
const CONTENT_HEIGHTS = {regular: 232, largeText: 324, tall: 350};
const MIN_TALL_WINDOW_HEIGHT = 1000;
const MAX_TALL_CONTENT_WIDTH = 840;

const KEYPAD_MIN_WIDTH = 7 * MIN_TOUCH_SIZE - 2 * TILE_INSET;

/**
 * The panel at the bottom of the Map editor. Its height does not depend on `children`, so that the eyes keep their
 * size and position in every mode. Taller controls scroll.
 */
export function ControlPanel({children}) {
  const {colors} = useTheme();
  const paddingBottom = useBottomInset(0);
  const windowSize = useWindowDimensions();
  const isTall = windowSize.height >= MIN_TALL_WINDOW_HEIGHT;
  const compactHeight = useIsLargeText() ? CONTENT_HEIGHTS.largeText : CONTENT_HEIGHTS.regular;
  const paddingHorizontal = Math.min(SPACING.lg, (windowSize.width - KEYPAD_MIN_WIDTH) / 2);
  const [height, setHeight] = useState(CONTENT_HEIGHTS.regular);
  useToastClearance(height - paddingBottom);
  return (
    <View
      style={[styles.panel, {paddingBottom, backgroundColor: colors.surface}]}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <ScrollView
        persistentScrollbar
        alwaysBounceVertical={false}
        style={{height: isTall ? CONTENT_HEIGHTS.tall : compactHeight}}
        contentContainerStyle={[styles.content, {paddingHorizontal}, isTall && styles.tallContent]}>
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
  content: {...CONTENT_COLUMN_STYLE, flexGrow: 1, paddingVertical: 5},
  tallContent: {
    maxWidth: MAX_TALL_CONTENT_WIDTH,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  title: {flexShrink: 1},
  header: {flexDirection: 'row', alignItems: 'center', gap: TILE_INSET, minHeight: 46, marginRight: -TILE_INSET},
  headerContent: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
});
