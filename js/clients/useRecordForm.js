import {useForm} from 'react-hook-form';
import {useDiscardConfirmation} from '../components/useDiscardConfirmation';
import {useSingleWrite} from '../components/useSingleWrite';

/**
 * A form that writes one record and then closes. It asks before discarding changes.
 *
 * @param {object} values The saved form values. When a sync changes them, the untouched fields follow.
 */
export function useRecordForm(values) {
  const {control, formState, handleSubmit, setFocus} = useForm({
    values,
    resetOptions: {keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true},
  });
  // keepDirtyValues needs this subscription to dirtyFields.
  const skipDiscardConfirmation = useDiscardConfirmation({isDirty: Object.values(formState.dirtyFields).some(Boolean)});
  const {runWrite, writeError} = useSingleWrite();

  /** Calls `closeForm` with the result of `writeRecord`. A rejection sets `writeError` and keeps the form open. */
  function writeAndClose(writeRecord, closeForm) {
    return runWrite(writeRecord, result => {
      skipDiscardConfirmation();
      return closeForm(result);
    });
  }

  return {control, handleSubmit, setFocus, writeError, writeAndClose};
}
