import {StyleSheet, View} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {Button} from '../components/Button';
import {useDoubleTapGuard} from '../components/DoubleTapGuard';
import {Logo} from '../components/Logo';
import {useLightStatusBar} from '../components/StatusBarProvider';
import {Text} from '../components/Text';
import {strings} from '../strings';
import {LIGHT_THEME, SPACING, useTheme} from '../theme';
import {useAppLock} from './useAppLock';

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
