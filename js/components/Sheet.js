import {createContext, useContext, useEffect, useState} from 'react';
import {Keyboard, ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useReanimatedKeyboardAnimation} from 'react-native-keyboard-controller';
import {Modal, Portal} from 'react-native-paper';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {strings} from '../strings';
import {ANIMATION_DURATION_MS, MAX_CONTENT_WIDTH, RADII, SPACING, useTheme} from '../theme';
import {useDoubleTapGuard} from './DoubleTapGuard';
import {IconTile} from './IconTile';
import {useBottomInset} from './Screen';
import {Text} from './Text';

const SLIDE_DISTANCE = 120;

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
function useHiddenBackground(isSheetOpen) {
  const setOpenSheetCount = useContext(SetOpenSheetCountContext);
  useEffect(() => {
    if (isSheetOpen) {
      setOpenSheetCount(count => count + 1);
      return () => setOpenSheetCount(count => count - 1);
    }
  }, [isSheetOpen, setOpenSheetCount]);
}

function SheetPanel({isVisible, title, icon, tone, children}) {
  const {colors} = useTheme();
  const bottomInset = useBottomInset(SPACING.xl);
  const keyboard = useReanimatedKeyboardAnimation();
  const translateY = useSharedValue(SLIDE_DISTANCE);
  useDoubleTapGuard(title);

  useEffect(() => {
    translateY.value = withTiming(isVisible ? 0 : SLIDE_DISTANCE, {duration: ANIMATION_DURATION_MS});
  }, [isVisible, translateY]);

  // keyboard.height is negative while the keyboard is open.
  const animatedStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(bottomInset, -keyboard.height.value),
    transform: [{translateY: translateY.value}],
  }));

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      style={[styles.panel, {backgroundColor: colors.surface}, animatedStyle]}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {icon && <IconTile icon={icon} tone={tone} />}
        <Text role="heading" variant="headline">
          {title}
        </Text>
        {children}
      </ScrollView>
    </Animated.View>
  );
}

/**
 * A modal bottom sheet. Its children render in a portal, outside the screen's navigation and form contexts.
 *
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {string} props.title
 * @param {() => void} props.onDismiss Called for the backdrop and Android's back button.
 * @param {string} [props.icon]
 * @param {import('./tones').Tone} [props.tone]
 */
export function Sheet({isVisible, onDismiss, ...panelProps}) {
  // On iOS Paper applies `maxWidth` to an inner view, which would leave the sheet off center on an iPad.
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const [hasOpened, setHasOpened] = useState(false);
  useHiddenBackground(isVisible);

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      setHasOpened(true);
    }
  }, [isVisible]);

  // A screen does not pay for the portal of a sheet that is never opened. Modal mounts hidden, so that it fades in.
  if (!isVisible && !hasOpened) {
    return null;
  }

  return (
    <Portal>
      <Modal
        visible={isVisible && hasOpened}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={strings.common.dismiss}
        style={styles.modal}
        contentContainerStyle={[styles.container, {width}]}>
        <SheetPanel isVisible={isVisible} {...panelProps} />
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  background: {flex: 1},
  modal: {justifyContent: 'flex-end', marginBottom: 0},
  container: {alignSelf: 'center', flexShrink: 1, shadowOpacity: 0},
  panel: {flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet},
  content: {gap: SPACING.md, padding: SPACING.xl},
});
