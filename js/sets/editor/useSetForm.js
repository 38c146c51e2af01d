import {useNavigation} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useFreeLimits} from '../../billing/useFreeLimits';
import {getSaveErrorMessage} from '../../components/getSaveErrorMessage';
import {useAccount, usePlatform} from '../../context';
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
  const {haptics} = usePlatform();
  const {store} = useAccount();
  const {checkSetLimit} = useFreeLimits();
  const [baseValues] = useState(() => convertToFormValues(initialFields));
  const [restoredDraft] = useState(store.getDraft);
  const form = useForm({defaultValues: {...baseValues, ...restoredDraft?.formValues}, mode: 'onChange'});
  const [isImportingPhotos, setIsImportingPhotos] = useState(false);
  const [saveErrorMessage, setSaveErrorMessage] = useState(null);
  const isSubmittedRef = useRef(false);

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
    isSubmittedRef,
  });

  function closeEditor() {
    skipDiscardConfirmation();
    navigation.popTo('ClientDetail', {clientId});
  }

  async function saveLashSet() {
    if (isSubmittedRef.current || (!lashSetId && !checkSetLimit(clientId))) {
      return;
    }
    isSubmittedRef.current = true;
    setSaveErrorMessage(null);
    const {addedPhotos, removedPhotoIds} = store.getDraft() ?? {};
    const fields = convertToFields(getUnsavedValues());
    try {
      await store.saveLashSet({lashSetId, clientId, fields, addedPhotos, removedPhotoIds});
    } catch (error) {
      isSubmittedRef.current = false;
      setSaveErrorMessage(getSaveErrorMessage(error));
      return;
    }
    haptics.triggerSuccess();
    closeEditor();
  }

  return {
    form,
    isImportingPhotos,
    setIsImportingPhotos,
    saveErrorMessage,
    saveDraft,
    submitForm: form.handleSubmit(saveLashSet),
    closeEditor,
  };
}
