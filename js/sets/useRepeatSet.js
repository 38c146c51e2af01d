import {useFreeLimits} from '../billing/useFreeLimits';
import {useConfirmation} from '../components/ConfirmationProvider';
import {useAccount} from '../context';
import {getToday} from '../domain/dates';
import {strings} from '../strings';

/**
 * @param {string} clientId
 * @returns {(lashSetId: string) => Promise<void>} Starts a new set from `lashSetId`, after a confirmation if the client
 *   already has a set today.
 */
export function useRepeatSet(clientId) {
  const {store} = useAccount();
  const {openNewSetEditor} = useFreeLimits();
  const requestConfirmation = useConfirmation();

  function confirmSecondSet() {
    const texts = strings.sets.formatRepeatConfirmation(store.getClient(clientId).name);
    return requestConfirmation({...texts, icon: 'repeat'});
  }

  return async function repeatSet(lashSetId) {
    const hasSetToday = store.getLastSetSummary(clientId)?.lastSetAt >= getToday();
    if (!hasSetToday || (await confirmSecondSet())) {
      openNewSetEditor({clientId, repeatSetId: lashSetId});
    }
  };
}
