import {useCallback, useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {usePlatform, usePreference} from '../context';
import {strings} from '../strings';

const LOCK_TIMEOUT_MS = 60_000;

// Android sends the app to the background behind a picker or a purchase. The longer timeout lets those finish
// undisturbed, and still locks a phone that was left with one open.
const SYSTEM_DIALOG_LOCK_TIMEOUT_MS = 15 * 60_000;

export function useAppLock() {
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
