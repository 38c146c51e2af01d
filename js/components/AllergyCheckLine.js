import {useAccount, useIsFirstSync} from '../context';
import {isFlagged, listReactions} from '../domain/allergies';
import {formatShortDate, getToday} from '../domain/dates';
import {strings} from '../strings';
import {getSaveErrorMessage} from './getSaveErrorMessage';
import {IconCaption} from './IconCaption';
import {Notice} from './Notice';
import {useToast} from './ToastProvider';

/**
 * Distinguishes "never asked" from "none". Renders nothing for a client who is flagged or has had a reaction.
 *
 * @param {object} props
 * @param {import('../Types').Client} props.client
 * @param {ReturnType<import('../context').useClientRecords>} props.records Until all are here, a reaction may be
 *   among them, so "No known allergies" is not claimed.
 */
export function AllergyCheckLine({client, records}) {
  const {store} = useAccount();
  const isHistoryKnown = !useIsFirstSync() && records.status === 'ready';
  const showToast = useToast();
  const {notChecked, confirm, formatChecked} = strings.sets.allergyCheck;

  function saveCheckedDate() {
    store
      .updateRecord('client', client.id, {allergyCheckedDate: getToday()})
      .catch(error => showToast(getSaveErrorMessage(error)));
  }

  if (isFlagged(client) || listReactions(records).length > 0) {
    return null;
  }
  if (client.allergyCheckedDate) {
    const text = formatChecked(formatShortDate(client.allergyCheckedDate, getToday()));
    return isHistoryKnown && <IconCaption icon="check-circle-outline" text={text} />;
  }
  return (
    <Notice
      tone="neutral"
      icon="help-circle-outline"
      message={notChecked}
      action={{label: confirm, onPress: saveCheckedDate}}
    />
  );
}
