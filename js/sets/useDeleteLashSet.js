import {useAllergyPrompts} from '../allergies/useAllergyPrompts';
import {useConfirmation} from '../components/ConfirmationProvider';
import {getSaveErrorMessage} from '../components/getSaveErrorMessage';
import {useToast} from '../components/ToastProvider';
import {useAccount} from '../context';
import {formatLongDate} from '../domain/dates';
import {strings} from '../strings';

/**
 * @returns {(lashSet: import('../Types').LashSet, photoCount: number, onDeleted: () => void) => Promise<void>} Asks,
 *   deletes the set and shows any failure.
 */
export function useDeleteLashSet() {
  const {store} = useAccount();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const {offerWarningReview} = useAllergyPrompts();

  return async function deleteLashSet(lashSet, photoCount, onDeleted) {
    const texts = strings.sets.formatDeleteConfirmation(formatLongDate(lashSet.date), photoCount);
    if (!(await requestConfirmation({...texts, icon: 'trash-can-outline', isDestructive: true}))) {
      return;
    }
    try {
      await store.deleteRecord('lashSet', lashSet.id);
    } catch (error) {
      showToast(getSaveErrorMessage(error));
      return;
    }
    onDeleted();
    if (lashSet.reactionDetails) {
      await offerWarningReview(lashSet.clientId);
    }
  };
}
