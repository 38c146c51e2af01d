import {useNavigation} from '@react-navigation/native';
import {useConfirmation} from '../components/ConfirmationProvider';
import {useToast} from '../components/ToastProvider';
import {useAccount} from '../context';
import {isFlagged, listAllergyDetails} from '../domain/allergies';
import {strings} from '../strings';
import {getReactionFields} from './getReactionFields';

/** The questions that keep a client's allergy warning in step with the client's reactions. */
export function useAllergyPrompts() {
  const navigation = useNavigation();
  const {store} = useAccount();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  /** Offers to add a reaction to the warning, unless the warning already covers it. */
  async function offerAllergyFlag(clientId, productName) {
    const {offer} = strings.allergies;
    const client = store.getClient(clientId);
    const missingFields = client ? getReactionFields(client, productName) : {};
    if (Object.keys(missingFields).length === 0) {
      return;
    }
    const isConfirmed = await requestConfirmation({
      ...(client.hasAllergy ? offer.extend : offer.turnOn),
      icon: 'alert',
      message: offer.formatMessage(client.name, missingFields.allergyDetails && productName),
      cancelLabel: offer.cancel,
    });
    if (isConfirmed) {
      // A sync may have changed the details while the sheet was open.
      const fields = getReactionFields(store.getClient(clientId) ?? client, productName);
      await store.updateRecord('client', clientId, fields).catch(() => showToast(offer.failed));
    }
  }

  /** After a reaction is corrected, deleted or moved, offers to open the client's warning for editing. */
  async function offerWarningReview(clientId) {
    const {formatMessage, ...labels} = strings.allergies.review;
    const client = store.getClient(clientId);
    if (!client || !isFlagged(client)) {
      return;
    }
    const message = formatMessage(client.name, listAllergyDetails(client).join('\n'));
    if (await requestConfirmation({...labels, icon: 'alert', message})) {
      navigation.navigate('ClientForm', {clientId});
    }
  }

  return {offerAllergyFlag, offerWarningReview};
}
