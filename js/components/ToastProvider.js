import {createContext, useCallback, useContext, useEffect, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {Portal, Snackbar} from 'react-native-paper';
import {MAX_CONTENT_WIDTH, RADII, SPACING} from '../theme';

const TOAST_DURATION_MS = 5000;
const FOOTER_CLEARANCE = 72;

const ToastContext = createContext(null);
const SetClearanceContext = createContext(null);

function Toast({message, clearance, onDismiss}) {
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  return (
    <Portal>
      {/* On iOS Paper applies the Snackbar's pointerEvents only to an inner view, so its outer view would take taps. */}
      <View pointerEvents="none" style={StyleSheet.absoluteFill}>
        <Snackbar
          visible
          duration={TOAST_DURATION_MS}
          onDismiss={onDismiss}
          pointerEvents="none"
          style={styles.toast}
          wrapperStyle={[styles.wrapper, {bottom: keyboardHeight + clearance}]}>
          {message}
        </Snackbar>
      </View>
    </Portal>
  );
}

export function ToastProvider({children}) {
  const [toast, setToast] = useState(null);
  const [clearance, setClearance] = useState(FOOTER_CLEARANCE);

  const showToast = useCallback(message => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast(previousToast => ({message, key: (previousToast?.key ?? 0) + 1}));
  }, []);

  return (
    <ToastContext value={showToast}>
      <SetClearanceContext value={setClearance}>{children}</SetClearanceContext>
      {toast && (
        <Toast key={toast.key} message={toast.message} clearance={clearance} onDismiss={() => setToast(null)} />
      )}
    </ToastContext>
  );
}

/** @returns {(message: string) => void} Shows a message for a few seconds. */
export function useToast() {
  return useContext(ToastContext);
}

/** @param {number} clearance While the caller is mounted, toasts show this far above the bottom safe area. */
export function useToastClearance(clearance) {
  const setClearance = useContext(SetClearanceContext);
  useEffect(() => {
    setClearance(clearance);
    return () => setClearance(FOOTER_CLEARANCE);
  }, [clearance, setClearance]);
}

const styles = StyleSheet.create({
  wrapper: {alignSelf: 'center', maxWidth: MAX_CONTENT_WIDTH},
  toast: {marginHorizontal: SPACING.lg, borderRadius: RADII.input},
});
