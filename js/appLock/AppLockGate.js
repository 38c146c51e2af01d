import {useCallback, useEffect, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {Button} from '../components/Button';
import {useDoubleTapGuard} from '../components/DoubleTapGuard';
import {Logo} from '../components/Logo';
import {useLightStatusBar} from '../components/StatusBarProvider';
import {Text} from '../components/Text';
import {usePlatform, usePreference} from '../context';
import {strings} from '../strings';
import {LIGHT_THEME, SPACING, useTheme} from '../theme';

const LOCK_TIMEOUT_MS = 60_000;

// Android sends the app to the background behind a picker or a purchase. The longer timeout lets those finish
// undisturbed, and still locks a phone that was left with one open.
const SYSTEM_DIALOG_LOCK_TIMEOUT_MS = 15 * 60_000;

function useAppLock() {
  const {appState, backButton, deviceAuthentication, recentsPrivacy, isSystemDialogOpen} = usePlatform();
  const [isEnabled = false] = usePreference('isAppLockEnabled');
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isActive, setIsActive] = useState(true);

  const requestUnlock = useCallback(async () => {
    // A phone whose passcode was removed can authenticate nobody, so 'unavailable' unlocks too.
    const result = await deviceAuthentication.authenticateUser(strings.appLock.unlockPrompt);
    if (result !== 'failed') {
      setIsLocked(false);
    }
  }, [deviceAuthentication]);

  useEffect(() => {
    let backgroundPeriod = null;
    return appState.subscribe(state => {
      setIsActive(state === 'active');
      if (state === 'background') {
        backgroundPeriod ??= {
          startTime: Date.now(),
          timeoutMs: isSystemDialogOpen() ? SYSTEM_DIALOG_LOCK_TIMEOUT_MS : LOCK_TIMEOUT_MS,
        };
      } else if (state === 'active' && backgroundPeriod) {
        // A negative duration means that the clock was set back.
        const durationMs = Date.now() - backgroundPeriod.startTime;
        if (isEnabled && (durationMs < 0 || durationMs >= backgroundPeriod.timeoutMs)) {
          setIsLocked(true);
        }
        backgroundPeriod = null;
      }
    });
  }, [appState, isEnabled, isSystemDialogOpen]);

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
      requestUnlock();
    }
  }, [isLocked, requestUnlock]);

  useEffect(() => {
    // The screens behind the cover would otherwise handle the press.
    if (isLocked) {
      return backButton.interceptPresses(() => backButton.exitApp());
    }
  }, [backButton, isLocked]);

  useEffect(() => {
    recentsPrivacy.setContentHidden(isEnabled);
  }, [isEnabled, recentsPrivacy]);

  return {isLocked, isCovered: isLocked || (isEnabled && !isActive), requestUnlock};
}

/**
 * Covers the whole app. It shows only the logo unless the app is locked.
 *
 * @param {{isLocked: boolean, onUnlock: () => void}} props
 */
function LockCover({isLocked, onUnlock}) {
  const {colors} = useTheme();
  useLightStatusBar();
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover, {backgroundColor: colors.brand}]}>
      <Logo size={120} />
      {isLocked && (
        <>
          <Text role="heading" variant="headline" color="onBrand" isCentered>
            {strings.appLock.lockedTitle}
          </Text>
          <Text color="onBrandVariant" isCentered style={styles.message}>
            {strings.appLock.lockedMessage}
          </Text>
          {/* The dark theme's button has almost the cover's color. */}
          <ThemeProvider theme={LIGHT_THEME}>
            <Button
              label={strings.appLock.unlock}
              icon="lock-open-outline"
              variant="tonal"
              onPress={onUnlock}
              style={styles.button}
            />
          </ThemeProvider>
        </>
      )}
    </View>
  );
}

/** Hides `children` while the app is locked or in the app switcher. They stay mounted, so an open form keeps its input. */
export function AppLockGate({children}) {
  const {isLocked, isCovered, requestUnlock} = useAppLock();
  useDoubleTapGuard(isLocked);
  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isCovered && <LockCover isLocked={isLocked} onUnlock={requestUnlock} />}
    </>
  );
}

const styles = StyleSheet.create({
  cover: {alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.xl},
  message: {maxWidth: 260},
  button: {minWidth: 200, marginTop: SPACING.xl},
  content: {flex: 1},
});
