import {useEffect, useState} from 'react';
import {Button} from '../../components/Button';
import {DataLossButton} from '../../components/DataLossButton';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useDraft, useSessionManager, useUnsyncedItems} from '../../context';
import {strings} from '../../strings';
import {useAccountSync} from '../useAccountSync';

const signOutStrings = strings.settings.signOut;
const SYNCING_SHEET_PROPS = {title: signOutStrings.syncingTitle, icon: 'cloud-sync-outline', tone: 'primary'};
const WARNING_SHEET_PROPS = {title: signOutStrings.warningTitle, icon: 'cloud-off-outline', tone: 'error'};

/** Signs out as soon as nothing would be lost. Until then a sheet counts what remains, and can cancel or force it. */
export function SignOutRow() {
  const sessionManager = useSessionManager();
  const {isSyncing, syncAccount} = useAccountSync();
  const unsyncedCount = useUnsyncedItems().length;
  const hasDraft = useDraft() !== null;
  const [isRequested, setIsRequested] = useState(false);
  const hasUnsyncedWork = unsyncedCount > 0 || hasDraft;
  const formatMessage = isSyncing ? signOutStrings.formatSyncingMessage : signOutStrings.formatWarningMessage;

  useEffect(() => {
    if (isRequested && !hasUnsyncedWork) {
      sessionManager.signOut();
    }
  }, [hasUnsyncedWork, isRequested, sessionManager]);

  function requestSignOut() {
    setIsRequested(true);
    if (unsyncedCount > 0 && !isSyncing) {
      syncAccount();
    }
  }

  function cancelSignOut() {
    setIsRequested(false);
  }

  return (
    <>
      <ListRow icon="logout" title={signOutStrings.action} onPress={requestSignOut} />
      <Sheet
        isVisible={isRequested && hasUnsyncedWork}
        onDismiss={cancelSignOut}
        {...(isSyncing ? SYNCING_SHEET_PROPS : WARNING_SHEET_PROPS)}>
        {unsyncedCount > 0 && <Text color="onSurfaceVariant">{formatMessage(unsyncedCount)}</Text>}
        {hasDraft && <Text color="onSurfaceVariant">{signOutStrings.draftWarning}</Text>}
        <DataLossButton label={signOutStrings.confirm} onPress={() => sessionManager.signOut()} />
        <Button label={signOutStrings.cancel} variant="tonal" onPress={cancelSignOut} />
      </Sheet>
    </>
  );
}
