import {useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {useConfirmation} from '../../components/ConfirmationProvider';
import {ListRow} from '../../components/ListRow';
import {useToast} from '../../components/ToastProvider';
import {useAccount, useSessionManager} from '../../context';
import {strings} from '../../strings';
import {useTheme} from '../../theme';
import {syncAccount} from '../syncAccount';

const signOutStrings = strings.settings.signOut;

export function SignOutRow() {
  const {colors} = useTheme();
  const account = useAccount();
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
    await syncAccount(account);
    setIsSyncing(false);

    const unsyncedCount = account.store.getUnsyncedCount() + (account.store.getDraft() ? 1 : 0);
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
