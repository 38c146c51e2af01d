import {useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {trackSystemDialogs} from './appLock/trackSystemDialogs';
import {createSessionManager} from './auth/sessionManager';
import {DoubleTapGuard} from './components/DoubleTapGuard';
import {StatusBarProvider} from './components/StatusBarProvider';
import {AppProvider} from './context';
import {SessionRouter} from './navigation/SessionRouter';
import {ThemeProvider} from './theme';

/**
 * @param {object} props
 * @param {import('./Types').Platform} props.platform The adapters to the device, built by the entry point.
 * @param {{apiUrl: string}} props.config
 * @param {import('react').ReactNode} [props.children] Rendered above the app, inside its theme.
 */
export function App({platform, config, children}) {
  const [trackedPlatform] = useState(() => trackSystemDialogs(platform));
  const [sessionManager] = useState(() => createSessionManager({platform, config}));

  useEffect(() => {
    sessionManager.restoreSession();
    return () => {
      sessionManager.dispose();
    };
  }, [sessionManager]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppProvider platform={trackedPlatform} config={config} sessionManager={sessionManager}>
            <DoubleTapGuard>
              <ThemeProvider>
                <StatusBarProvider>
                  <SessionRouter />
                </StatusBarProvider>
                {children}
              </ThemeProvider>
            </DoubleTapGuard>
          </AppProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
