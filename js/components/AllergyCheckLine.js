import {useAccount} from '../context';
import {formatShortDate, getToday} from '../domain/dates';
import {strings} from '../strings';
import {getSaveErrorMessage} from './getSaveErrorMessage';
import {IconCaption} from './IconCaption';
import {Notice} from './Notice';
import {useToast} from './ToastProvider';

/**
 * Distinguishes "never asked" from "none" for an unflagged client. Renders nothing for a flagged one.
 *
 * @param {{client: {id: string, hasAllergy?: boolean, allergyCheckedDate?: string | null}}} props
 */
export function AllergyCheckLine({client}) {
  const {store} = useAccount();
  const showToast = useToast();
  const {notChecked, confirm, formatChecked} = strings.sets.allergyCheck;

  function saveCheckedDate() {
    store
      .updateRecord('client', client.id, {allergyCheckedDate: getToday()})
      .catch(error => showToast(getSaveErrorMessage(error)));
  }

  if (client.hasAllergy) {
    return null;
  }
  if (client.allergyCheckedDate) {
    const text = formatChecked(formatShortDate(client.allergyCheckedDate, getToday()));
    return <IconCaption icon="check-circle-outline" text={text} />;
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
