import {createContext, useContext, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDoubleTapGuard} from './DoubleTapGuard';

const SetOpenSheetCountContext = createContext(() => {});

/** Hides `children` from VoiceOver and TalkBack while one of their sheets is open, which Paper's `Modal` does not. */
export function SheetBackground({children}) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const isHidden = openSheetCount > 0;
  useDoubleTapGuard(openSheetCount);
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <View
        accessibilityElementsHidden={isHidden}
        importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
        collapsable={false}
        style={styles.background}>
        {children}
      </View>
    </SetOpenSheetCountContext>
  );
}

/** @param {boolean} isSheetOpen Hides the enclosing `SheetBackground` while it is true. */
export function useHiddenBackground(isSheetOpen) {
  const setOpenSheetCount = useContext(SetOpenSheetCountContext);
  useEffect(() => {
    if (isSheetOpen) {
      setOpenSheetCount(count => count + 1);
      return () => setOpenSheetCount(count => count - 1);
    }
  }, [isSheetOpen, setOpenSheetCount]);
}

const styles = StyleSheet.create({
  background: {flex: 1},
});
