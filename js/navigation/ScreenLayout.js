import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

/** Covers a screen that is closing, so that the second tap of a double tap presses nothing on it. */
export function ScreenLayout({children}) {
  const isFocused = useIsFocused();
  return (
    <>
      {children}
      {!isFocused && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </>
  );
}
