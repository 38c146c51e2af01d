import {pick} from 'es-toolkit';
import {useDiscardConfirmation} from '../components/useDiscardConfirmation';
import {useSingleWrite} from '../components/useSingleWrite';
import {useSyncedForm} from '../components/useSyncedForm';
import {useAccount} from '../context';
import {pickChangedFields} from '../domain/pickChangedFields';

/** @typedef {import('../Types').Fields} Fields */

/**
 * A form that writes one record and then closes. It follows the sync, and asks before discarding changes.
 *
 * @param {object} options
 * @param {string} options.entity
 * @param {Fields} options.record The live record, or the initial fields of a new one.
 * @param {(record: Fields) => Record<string, *>} options.toFormValues
 * @param {(formValues: Record<string, *>) => Fields} options.toFields Converts valid form values to their stored form.
 */
export function useRecordForm({entity, record, toFormValues, toFields}) {
  const {store} = useAccount();
  const {form, getChanges, isDirty} = useSyncedForm({record, toFormValues});
  const skipDiscardConfirmation = useDiscardConfirmation({isDirty});
  const {runWrite, writeError} = useSingleWrite();

  /**
   * Writes the fields that the user changed, so that other devices' edits of the rest survive.
   *
   * @param {Fields} [extraFields] Written with them.
   */
  function saveChanges(extraFields) {
    const {previousValues} = getChanges();
    const touchedFields = pick(toFields(form.getValues()), Object.keys(previousValues));
    const fields = {...pickChangedFields(touchedFields, previousValues), ...extraFields};
    return store.updateRecord(entity, record.id, fields, previousValues);
  }

  /** Calls `closeForm` with the result of `writeRecord`. A rejection sets `writeError` and keeps the form open. */
  function writeAndClose(writeRecord, closeForm) {
    return runWrite(writeRecord, result => {
      skipDiscardConfirmation();
      return closeForm(result);
    });
  }

  return {...form, getChanges, skipDiscardConfirmation, writeError, saveChanges, writeAndClose};
}
