import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Covers its parent briefly after mounting, so that the second tap of a double tap presses nothing there. */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
