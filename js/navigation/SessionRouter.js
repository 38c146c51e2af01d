import {useEffect} from 'react';
import {AppLockGate} from '../appLock/AppLockGate';
import {SignInScreen} from '../auth/SignInScreen';
import {Button} from '../components/Button';
import {EmptyState} from '../components/EmptyState';
import {ErrorBoundary} from '../components/ErrorBoundary';
import {LoadingState} from '../components/LoadingState';
import {OverlayHost} from '../components/OverlayHost';
import {Screen} from '../components/Screen';
import {AccountProvider, usePlatform, useSession, useSessionManager} from '../context';
import {strings} from '../strings';
import {AccountNavigator} from './AccountNavigator';

function StorageErrorScreen() {
  const sessionManager = useSessionManager();
  const {storageError} = useSession();
  const errorStrings =
    storageError.code === 'unsupported_format' ? strings.auth.updateRequired : strings.auth.storageFailed;
  return (
    <Screen>
      <EmptyState icon="book-alert-outline" tone="warning" {...errorStrings}>
        <Button label={strings.common.retry} icon="refresh" onPress={() => sessionManager.restoreSession()} />
      </EmptyState>
    </Screen>
  );
}

function renderSession({status, account}) {
  switch (status) {
    case 'signedIn':
      return (
        <AccountProvider account={account}>
          <AppLockGate>
            <AccountNavigator />
          </AppLockGate>
        </AccountProvider>
      );
    case 'signedOut':
      return (
        <OverlayHost>
          <SignInScreen />
        </OverlayHost>
      );
    case 'storageFailed':
      return <StorageErrorScreen />;
    default:
      return (
        <Screen>
          <LoadingState />
        </Screen>
      );
  }
}

/** Asks the server about the kept stores when `sessionStatus` changes, in the foreground and on reconnect. */
function useDeletedAccountCheck(sessionStatus) {
  const {appState, connectivity} = usePlatform();
  const {removeDeletedAccounts} = useSessionManager();
  useEffect(() => {
    if (sessionStatus !== 'signedIn' && sessionStatus !== 'signedOut') {
      return;
    }
    removeDeletedAccounts();
    const unsubscribeFunctions = [
      appState.subscribe(state => state === 'active' && removeDeletedAccounts()),
      connectivity.subscribe(isOnline => isOnline && removeDeletedAccounts()),
    ];
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }, [appState, connectivity, removeDeletedAccounts, sessionStatus]);
}

/** Shows the part of the app that matches the session's status. */
export function SessionRouter() {
  const {logger, splashScreen} = usePlatform();
  const session = useSession();
  const isLoading = session.status === 'loading';
  useDeletedAccountCheck(session.status);

  useEffect(() => {
    if (!isLoading) {
      splashScreen.hide();
    }
  }, [isLoading, splashScreen]);

  return <ErrorBoundary logger={logger}>{renderSession(session)}</ErrorBoundary>;
}
