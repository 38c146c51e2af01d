import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useFreeLimits} from '../../billing/useFreeLimits';
import {useSingleWrite} from '../../components/useSingleWrite';
import {useAccount} from '../../context';
import {convertToFields, convertToFormValues, selectChangedValues} from './formValues';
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

  // An edit holds only the changed fields, so that it does not undo another device's changes to the others.
  const {getValues} = form;
  const getUnsavedValues = useCallback(
    () => (lashSetId ? selectChangedValues(getValues(), baseValues) : getValues()),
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
