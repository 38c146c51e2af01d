import {mapValues} from 'es-toolkit';
import isEqual from 'fast-deep-equal';
import {useCallback, useEffect, useRef} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {pickChangedFields} from '../domain/pickChangedFields';

/**
 * @typedef {object} FormChanges
 * @property {Record<string, *>} changedValues The form values that the user changed.
 * @property {import('../Types').Fields} previousValues For each of them, the stored value that the form showed before.
 */

/**
 * A react-hook-form form whose untouched fields follow `record`. A changed field remembers the value that it replaced,
 * so that a save can tell a value that the user saw from one that arrived meanwhile.
 *
 * @param {object} options Also takes the options of `useForm`.
 * @param {import('../Types').Fields} options.record The live record, or the initial fields of a new one.
 * @param {(record: import('../Types').Fields) => Record<string, *>} options.toFormValues Keeps the field names.
 * @param {FormChanges} [options.restoredChanges] From a draft. Read once.
 * @returns {{form: import('react-hook-form').UseFormReturn, getChanges: () => FormChanges, isDirty: boolean}}
 */
export function useSyncedForm({record, toFormValues, restoredChanges, ...formOptions}) {
  const form = useForm({...formOptions, defaultValues: {...toFormValues(record), ...restoredChanges?.changedValues}});
  const {control, getValues, setValue} = form;
  const shownRecordRef = useRef({...record, ...restoredChanges?.previousValues});

  const getChanges = useCallback(() => {
    const shownRecord = shownRecordRef.current;
    const changedValues = pickChangedFields(getValues(), toFormValues(shownRecord));
    return {changedValues, previousValues: mapValues(changedValues, (_, fieldName) => shownRecord[fieldName] ?? null)};
  }, [getValues, toFormValues]);

  useEffect(() => {
    const {changedValues} = getChanges();
    for (const [fieldName, savedValue] of Object.entries(toFormValues(record))) {
      if (isEqual(getValues(fieldName), savedValue)) {
        shownRecordRef.current[fieldName] = record[fieldName];
      } else if (!(fieldName in changedValues)) {
        shownRecordRef.current[fieldName] = record[fieldName];
        setValue(fieldName, savedValue);
      }
    }
  }, [record, toFormValues, getChanges, getValues, setValue]);

  const isDirty = useWatch({control, compute: () => Object.keys(getChanges().changedValues).length > 0});
  return {form, getChanges, isDirty};
}
