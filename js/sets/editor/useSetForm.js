import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useFreeLimits} from '../../billing/useFreeLimits';
import {useSingleWrite} from '../../components/useSingleWrite';
import {useAccount} from '../../context';
import {pickChangedFields} from '../../domain/pickChangedFields';
import {convertToFields, convertToFormValues} from './formValues';
import {useSetDraft} from './useSetDraft';

/**
 * The state of the Set editor's form.
 *
 * @param {object} options
 * @param {string} options.clientId
 * @param {string | null} options.lashSetId Null for a new set.
 * @param {object} options.initialFields Read once. The store's draft, if any, is applied over them.
 */
export function useSetForm({clientId, lashSetId, initialFields}) {
  const navigation = useNavigation();
  const {store} = useAccount();
  const {checkSetLimit} = useFreeLimits();
  const [baseValues] = useState(() => convertToFormValues(initialFields));
  const [restoredDraft] = useState(store.getDraft);
  const form = useForm({defaultValues: {...baseValues, ...restoredDraft?.formValues}, mode: 'onChange'});
  const [isImportingPhotos, setIsImportingPhotos] = useState(false);
  const {runWrite, writeError, hasStartedWriteRef} = useSingleWrite();

  const {getValues} = form;
  const getUnsavedValues = useCallback(
    () => (lashSetId ? pickChangedFields(getValues(), baseValues) : getValues()),
    [lashSetId, getValues, baseValues],
  );

  const {saveDraft, skipDiscardConfirmation} = useSetDraft({
    form,
    clientId,
    lashSetId,
    getUnsavedValues,
    hasOtherChanges: restoredDraft !== null || isImportingPhotos,
    hasStartedWriteRef,
  });

  function closeEditor() {
    skipDiscardConfirmation();
    navigation.popTo('ClientDetail', {clientId});
  }

  function saveLashSet() {
    const {addedPhotos, removedPhotoIds} = store.getDraft() ?? {};
    const fields = convertToFields(getUnsavedValues());
    return store.saveLashSet({lashSetId, clientId, fields, addedPhotos, removedPhotoIds});
  }

  async function handleValidSubmit() {
    // A second tap skips the limit check, which would count the set that the first tap saved.
    if (lashSetId || hasStartedWriteRef.current || checkSetLimit(clientId)) {
      await runWrite(saveLashSet, closeEditor);
    }
  }

  return {
    form,
    isImportingPhotos,
    setIsImportingPhotos,
    writeError,
    saveDraft,
    submitForm: form.handleSubmit(handleValidSubmit),
    closeEditor,
  };
}
