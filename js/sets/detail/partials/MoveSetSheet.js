import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {getReactionProductName} from '../../../allergies/getReactionFields';
import {useAllergyPrompts} from '../../../allergies/useAllergyPrompts';
import {useFreeLimits} from '../../../billing/useFreeLimits';
import {ClientPickerSheet} from '../../../clients/ClientPickerSheet';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useToast} from '../../../components/ToastProvider';
import {useSingleWrite} from '../../../components/useSingleWrite';
import {useAccount} from '../../../context';
import {formatLongDate} from '../../../domain/dates';
import {strings} from '../../../strings';

/**
 * Picks a client, confirms and moves `lashSet`. At the free set limit the confirmation hides while the Paywall is open,
 * and returns afterwards.
 *
 * @param {object} props
 * @param {boolean} props.isVisible Whether the client picker is open.
 * @param {import('../../../Types').Client} props.client The owner of `lashSet`.
 * @param {import('../../../Types').LashSet} props.lashSet
 * @param {() => void} props.onMoved
 * @param {() => void} props.onDismiss Closes the client picker.
 */
export function MoveSetSheet({isVisible, client, lashSet, onMoved, onDismiss}) {
  const {store} = useAccount();
  const {checkSetLimit} = useFreeLimits();
  const {runWrite, writeError, hasStartedWrite} = useSingleWrite();
  const {offerAllergyFlag, offerWarningReview} = useAllergyPrompts();
  const isFocused = useIsFocused();
  const showToast = useToast();
  // targetClient outlives isConfirming, so that the sheet keeps its text while it closes.
  const [targetClient, setTargetClient] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const {pickerTitle, formatTitle, formatMessage, confirm, formatMoved} = strings.setDetail.move;
  const closeConfirmation = () => setIsConfirming(false);

  function selectClient(selectedClient) {
    setTargetClient(selectedClient);
    setIsConfirming(true);
  }

  async function handleMoved() {
    showToast(formatMoved(targetClient.name));
    onMoved();
    if (lashSet.reactionDetails) {
      await offerAllergyFlag(targetClient.id, getReactionProductName(lashSet));
      await offerWarningReview(client.id);
    }
  }

  async function moveSet() {
    if (!hasStartedWrite() && checkSetLimit(targetClient.id)) {
      await runWrite(() => store.moveRecord('lashSet', lashSet.id, targetClient.id), handleMoved);
    }
  }

  return (
    <>
      <ClientPickerSheet
        isVisible={isVisible}
        title={pickerTitle}
        excludedClientId={client.id}
        onSelect={selectClient}
        onDismiss={onDismiss}
      />
      {targetClient && (
        <Sheet
          isVisible={isConfirming && isFocused}
          icon="account-arrow-right-outline"
          title={formatTitle(targetClient.name)}
          onDismiss={closeConfirmation}>
          <Text color="onSurfaceVariant">{formatMessage(formatLongDate(lashSet.date), client.name)}</Text>
          {writeError && <Notice message={writeError} />}
          <Button label={confirm} onPress={moveSet} />
          <Button label={strings.common.cancel} variant="tonal" onPress={closeConfirmation} />
        </Sheet>
      )}
    </>
  );
}
