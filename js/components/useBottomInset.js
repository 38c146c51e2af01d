import {Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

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
