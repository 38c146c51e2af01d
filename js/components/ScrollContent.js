import {createContext, useContext, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../theme';
import {useColumnStyle} from './Screen';

// The distance from the keyboard to the focused field: the Footer, plus the error or suggestions under the field.
const FOCUSED_FIELD_OFFSET = 148;

const ScrollViewRefContext = createContext(null);

/** A screen's scrolling column, which keeps the focused field above the keyboard. Takes the props of `ScrollView`. */
export function ScrollContent({contentContainerStyle, ...scrollViewProps}) {
  const {bottom} = useSafeAreaInsets();
  const columnStyle = useColumnStyle();
  const scrollViewRef = useRef(null);
  return (
    <ScrollViewRefContext value={scrollViewRef}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={FOCUSED_FIELD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          columnStyle,
          styles.content,
          {paddingBottom: bottom + SPACING.lg},
          contentContainerStyle,
        ]}
        {...scrollViewProps}
      />
    </ScrollViewRefContext>
  );
}

/** @returns {() => void} Scrolls the enclosing `ScrollContent`, if there is one, to the field that has the focus. */
export function useScrollToFocusedField() {
  const scrollViewRef = useContext(ScrollViewRefContext);
  return () => scrollViewRef?.current.assureFocusedInputVisible();
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.sm},
});
