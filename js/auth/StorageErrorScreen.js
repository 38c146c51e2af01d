import {Button} from '../components/Button';
import {EmptyState} from '../components/EmptyState';
import {Screen} from '../components/Screen';
import {useSession, useSessionManager} from '../context';
import {strings} from '../strings';

export function StorageErrorScreen() {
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
