import {createContext, useCallback, useContext, useEffect, useLayoutEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 350;
const DOUBLE_TAP_RADIUS = 64;

const CoverLastTapContext = createContext(() => {});

/**
 * Keeps the second tap of a double tap from pressing what the first tap revealed. When `useDoubleTapGuard` reports a
 * change, it briefly covers the area around the last tap. Taps elsewhere, and taps that change no screen, pass.
 */
export function DoubleTapGuard({children}) {
  const lastTapRef = useRef(null);
  const [coverPosition, setCoverPosition] = useState(null);

  function recordTap({nativeEvent: {pageX, pageY}}) {
    lastTapRef.current = {left: pageX - DOUBLE_TAP_RADIUS, top: pageY - DOUBLE_TAP_RADIUS};
    return false;
  }

  // A copy, so that a second change restarts the timeout.
  const coverLastTap = useCallback(() => setCoverPosition(lastTapRef.current && {...lastTapRef.current}), []);

  useEffect(() => {
    if (coverPosition) {
      const timeoutId = setTimeout(() => setCoverPosition(null), DOUBLE_TAP_TIMEOUT_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [coverPosition]);

  return (
    <CoverLastTapContext value={coverLastTap}>
      <View onStartShouldSetResponderCapture={recordTap} style={styles.root}>
        {children}
        {coverPosition && <View collapsable={false} style={[styles.cover, coverPosition]} />}
      </View>
    </CoverLastTapContext>
  );
}

/**
 * Screens, sheets and footers already call this. Call it where a tap replaces one button with another inside a screen.
 *
 * @param {unknown} [contentKey] The guard starts when the component mounts, and whenever this value changes.
 */
export function useDoubleTapGuard(contentKey) {
  const coverLastTap = useContext(CoverLastTapContext);
  useLayoutEffect(coverLastTap, [contentKey, coverLastTap]);
}

const styles = StyleSheet.create({
  root: {flex: 1},
  cover: {position: 'absolute', width: DOUBLE_TAP_RADIUS * 2, height: DOUBLE_TAP_RADIUS * 2},
});
