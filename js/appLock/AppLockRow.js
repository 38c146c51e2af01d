import {getSaveErrorMessage} from '../components/getSaveErrorMessage';
import {ListRow} from '../components/ListRow';
import {Switch} from '../components/Switch';
import {useToast} from '../components/ToastProvider';
import {usePlatform, usePreference} from '../context';
import {strings} from '../strings';

/** The switch in Settings. Changing it needs one successful authentication, which proves that the lock can be opened. */
export function AppLockRow() {
  const {deviceAuthentication} = usePlatform();
  const showToast = useToast();
  const [isEnabled = false, saveIsEnabled] = usePreference('isAppLockEnabled');

  async function toggleAppLock() {
    const result = await deviceAuthentication.authenticateUser(strings.appLock.changePrompt);
    if (result === 'unavailable' && !isEnabled) {
      showToast(strings.appLock.unavailable);
    } else if (result !== 'failed') {
      await saveIsEnabled(!isEnabled).catch(error => showToast(getSaveErrorMessage(error)));
    }
  }

  return (
    <ListRow
      role="switch"
      aria-checked={isEnabled}
      icon="lock-outline"
      title={strings.appLock.title}
      trailing={<Switch isOn={isEnabled} />}
      onPress={toggleAppLock}
    />
  );
}
