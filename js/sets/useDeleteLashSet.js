import {useConfirmation} from '../components/ConfirmationProvider';
import {getSaveErrorMessage} from '../components/getSaveErrorMessage';
import {useToast} from '../components/ToastProvider';
import {useAccount} from '../context';
import {formatLongDate} from '../domain/dates';
import {strings} from '../strings';

/**
 * @returns {(lashSet: import('../Types').LashSet, photoCount: number) => Promise<boolean>} Asks, deletes the set and
 *   shows any failure. Resolves with whether the set was deleted.
 */
export function useDeleteLashSet() {
  const {store} = useAccount();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  return async function deleteLashSet(lashSet, photoCount) {
    const {title, formatMessage, confirm, cancel} = strings.sets.deletion;
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title,
      message: formatMessage(formatLongDate(lashSet.date), photoCount),
      confirmLabel: confirm,
      cancelLabel: cancel,
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    try {
      await store.deleteRecord('lashSet', lashSet.id);
      return true;
    } catch (error) {
      showToast(getSaveErrorMessage(error));
      return false;
    }
  };
}
