import {createContext, useContext} from 'react';
import {Platform, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CONTENT_COLUMN_STYLE, SPACING, useTheme} from '../theme';

const MIN_REGULAR_PHONE_WIDTH = 360;
const MIN_TABLET_WIDTH = 700;
const MAX_REGULAR_FONT_SCALE = 1.3;
const WIDE_COLUMN_STYLE = {width: '100%', paddingHorizontal: SPACING.xl};

const ColumnStyleContext = createContext(CONTENT_COLUMN_STYLE);

/**
 * The root of a screen, inside the top and side safe areas. `Footer` and `ScrollContent` apply the bottom one.
 *
 * @param {object} props
 * @param {string} [props.color] The token of the background.
 * @param {boolean} [props.isWide] Whether the header, the content and the footer span the window instead of a column.
 */
export function Screen({color = 'background', isWide = false, children}) {
  const {colors} = useTheme();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {paddingTop: top, paddingLeft: left, paddingRight: right, backgroundColor: colors[color]},
      ]}>
      <ColumnStyleContext value={isWide ? WIDE_COLUMN_STYLE : CONTENT_COLUMN_STYLE}>{children}</ColumnStyleContext>
    </View>
  );
}

/** @returns {import('react-native').ViewStyle} The width and side margins of the enclosing `Screen`'s content. */
export function useColumnStyle() {
  return useContext(ColumnStyleContext);
}

/**
 * The iOS inset includes a margin above the home indicator, while Android's navigation bar fills its inset.
 *
 * @param {number} contentPadding The bottom padding of a panel's content.
 * @returns {number} The space that a panel at the bottom of the screen adds below that padding.
 */
export function useBottomInset(contentPadding) {
  const {bottom} = useSafeAreaInsets();
  return Platform.OS === 'android' ? bottom : Math.max(bottom - contentPadding, 0);
}

export function useIsSmallPhone() {
  return useWindowDimensions().width < MIN_REGULAR_PHONE_WIDTH;
}

export function useIsTablet() {
  return useWindowDimensions().width >= MIN_TABLET_WIDTH;
}

/** Whether the user's text size is too large for text to share a row. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
