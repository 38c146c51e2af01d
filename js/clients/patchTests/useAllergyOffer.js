import {useConfirmation} from '../../components/ConfirmationProvider';
import {useToast} from '../../components/ToastProvider';
import {useAccount} from '../../context';
import {strings} from '../../strings';
import {getReactionFields} from './getReactionFields';

/**
 * @param {string} clientId
 * @returns {(productName: string | null) => Promise<void>} Offers to add a reaction to the client's allergy warning,
 *   unless the warning already covers it.
 */
export function useAllergyOffer(clientId) {
  const {store} = useAccount();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const {allergyOffer} = strings.clients.patchTests;

  return async function offerAllergyFlag(productName) {
    const client = store.getClient(clientId);
    if (Object.keys(getReactionFields(client, productName)).length === 0) {
      return;
    }
    const isConfirmed = await requestConfirmation({
      ...(client.hasAllergy ? allergyOffer.extend : allergyOffer.turnOn),
      icon: 'alert',
      message: allergyOffer.formatMessage(client.name, productName),
      cancelLabel: allergyOffer.cancel,
    });
    if (isConfirmed) {
      // A sync may have changed her details while the sheet was open.
      const fields = getReactionFields(store.getClient(clientId) ?? client, productName);
      await store.updateRecord('client', clientId, fields).catch(() => showToast(allergyOffer.failed));
    }
  };
}
