import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {strings} from '../strings';
import {useConfirmation} from './ConfirmationProvider';

/** @returns {(message?: string) => Promise<boolean>} Asks whether to discard. `message` says what will be lost. */
export function useDiscardRequest() {
  const requestConfirmation = useConfirmation();
  return (message = strings.common.discard.message) =>
    requestConfirmation({
      icon: 'pencil-off-outline',
      title: strings.common.discard.title,
      message,
      confirmLabel: strings.common.discard.confirm,
      cancelLabel: strings.common.discard.cancel,
      isDestructive: true,
    });
}

/**
 * Asks before a changed form is closed by its button, the back swipe or Android's back button.
 *
 * @param {object} options
 * @param {boolean} options.isDirty
 * @param {string} [options.message] Says what will be lost.
 * @param {() => Promise<void> | void} [options.onDiscard] Runs before the screen closes.
 * @returns {() => void} `skipDiscardConfirmation`, to call before navigating away after a save or a delete.
 */
export function useDiscardConfirmation({isDirty, message, onDiscard}) {
  const navigation = useNavigation();
  const requestDiscard = useDiscardRequest();
  const isSkippedRef = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    if (isSkippedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    if (await requestDiscard(message)) {
      await onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isSkippedRef.current = true;
  }, []);
}
