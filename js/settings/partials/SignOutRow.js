import {useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {useConfirmation} from '../../components/ConfirmationProvider';
import {ListRow} from '../../components/ListRow';
import {useToast} from '../../components/ToastProvider';
import {useAccount, useSessionManager} from '../../context';
import {strings} from '../../strings';
import {useTheme} from '../../theme';

const signOutStrings = strings.settings.signOut;

export function SignOutRow() {
  const {colors} = useTheme();
  const {store, syncEngine} = useAccount();
  const sessionManager = useSessionManager();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [isSyncing, setIsSyncing] = useState(false);

  function confirmDataLoss(unsyncedCount) {
    return requestConfirmation({
      icon: 'cloud-off-outline',
      title: signOutStrings.title,
      message: signOutStrings.formatMessage(unsyncedCount),
      confirmLabel: signOutStrings.confirm,
      cancelLabel: signOutStrings.cancel,
      isDestructive: true,
    });
  }

  async function signOut() {
    setIsSyncing(true);
    await syncEngine.requestSync();
    setIsSyncing(false);

    const unsyncedCount = store.getUnsyncedCount();
    if (unsyncedCount === 0 || (await confirmDataLoss(unsyncedCount))) {
      await sessionManager.signOut().catch(() => showToast(signOutStrings.failed));
    }
  }

  return (
    <ListRow
      icon="logout"
      title={signOutStrings.action}
      trailing={isSyncing && <ActivityIndicator aria-hidden color={colors.primary} />}
      aria-busy={isSyncing}
      disabled={isSyncing}
      onPress={signOut}
    />
  );
}
