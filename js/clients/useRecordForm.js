import {useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {getSaveErrorMessage} from '../components/getSaveErrorMessage';
import {useDiscardConfirmation} from '../components/useDiscardConfirmation';
import {usePlatform} from '../context';

/**
 * @param {object} fields
 * @param {object} savedFields
 * @returns {object} The entries of `fields` that differ. Only these are saved, so other devices' edits survive.
 */
export function pickChangedFields(fields, savedFields) {
  return Object.fromEntries(Object.entries(fields).filter(([fieldName, value]) => value !== savedFields[fieldName]));
}

/**
 * A form that writes one record and then closes. It asks before discarding changes.
 *
 * @param {object} values The saved form values. When a sync changes them, the untouched fields follow.
 */
export function useRecordForm(values) {
  const {haptics} = usePlatform();
  const {control, formState, handleSubmit, setFocus} = useForm({
    values,
    resetOptions: {keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true},
  });
  // keepDirtyValues needs this subscription to dirtyFields.
  const skipDiscardConfirmation = useDiscardConfirmation({isDirty: Object.values(formState.dirtyFields).some(Boolean)});
  const hasStartedWriteRef = useRef(false);
  const [writeError, setWriteError] = useState(null);

  /**
   * Ignores a second call unless the first one failed, so that a double tap writes once.
   *
   * @template Result
   * @param {() => Promise<Result>} writeRecord A rejection sets `writeError` and keeps the form open.
   * @param {(result: Result) => void} closeForm
   */
  async function writeAndClose(writeRecord, closeForm) {
    if (hasStartedWriteRef.current) {
      return;
    }
    hasStartedWriteRef.current = true;
    setWriteError(null);
    let result;
    try {
      result = await writeRecord();
    } catch (error) {
      hasStartedWriteRef.current = false;
      setWriteError(getSaveErrorMessage(error));
      return;
    }
    haptics.triggerSuccess();
    skipDiscardConfirmation();
    await closeForm(result);
  }

  return {control, handleSubmit, setFocus, writeError, writeAndClose};
}
