import {useCallback} from 'react';
import {getSaveErrorMessage} from '../../components/getSaveErrorMessage';
import {useToast} from '../../components/ToastProvider';
import {useAccount} from '../../context';

/** @returns {() => Promise<boolean>} Discards the draft and shows any failure. Resolves with whether it succeeded. */
export function useDiscardDraft() {
  const {store} = useAccount();
  const showToast = useToast();
  return useCallback(async () => {
    try {
      await store.discardDraft();
      return true;
    } catch (error) {
      showToast(getSaveErrorMessage(error));
      return false;
    }
  }, [store, showToast]);
}
