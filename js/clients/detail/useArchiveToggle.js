import {getSaveErrorMessage} from '../../components/getSaveErrorMessage';
import {useToast} from '../../components/ToastProvider';
import {useAccount} from '../../context';
import {strings} from '../../strings';

/**
 * @param {import('../../Types').Client} client
 * @returns {() => Promise<void>} Archives `client`, or restores an archived one, and shows the outcome.
 */
export function useArchiveToggle({id, name, isArchived}) {
  const {store} = useAccount();
  const showToast = useToast();
  const {formatArchived, formatRestored} = strings.clients.archive;

  return async function toggleArchived() {
    try {
      await store.updateRecord('client', id, {isArchived: !isArchived});
      showToast(isArchived ? formatRestored(name) : formatArchived(name));
    } catch (error) {
      showToast(getSaveErrorMessage(error));
    }
  };
}
