import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useFreeLimits} from '../../billing/useFreeLimits';
import {useSingleWrite} from '../../components/useSingleWrite';
import {useSyncedForm} from '../../components/useSyncedForm';
import {useAccount} from '../../context';
import {convertToFormValues, createFieldsToSave} from './formValues';
import {useSetDraft} from './useSetDraft';

/**
 * The state of the Set editor's form.
 *
 * @param {object} options
 * @param {string} options.clientId
 * @param {Partial<import('../../Types').LashSet>} options.baseSet The saved set, which untouched fields follow, or the
 *   initial fields of a new one. The store's draft, if any, is applied over it.
 * @param {string} [options.repeatSetId]
 */
export function useSetForm({clientId, baseSet, repeatSetId}) {
  const navigation = useNavigation();
  const {store} = useAccount();
  const {checkSetLimit} = useFreeLimits();
  const [restoredDraft] = useState(store.getDraft);
  const {form, getChanges, isDirty} = useSyncedForm({
    record: baseSet,
    toFormValues: convertToFormValues,
    restoredChanges: {changedValues: restoredDraft?.formValues, previousValues: restoredDraft?.previousValues},
    mode: 'onChange',
  });
  const [isImportingPhotos, setIsImportingPhotos] = useState(false);
  const {runWrite, writeError, hasStartedWrite} = useSingleWrite();
  const lashSetId = baseSet.id ?? null;

  function getDraftValues() {
    if (!lashSetId) {
      return {clientId, lashSetId, repeatSetId, formValues: form.getValues()};
    }
    const {changedValues, previousValues} = getChanges();
    // The Map editor changes the draft's map without this form, so the map that it replaces is always included.
    return {
      clientId,
      lashSetId,
      formValues: changedValues,
      previousValues: {map: baseSet.map ?? null, ...previousValues},
    };
  }

  const {saveDraft, skipDiscardConfirmation} = useSetDraft({
    form,
    getChanges,
    getDraftValues,
    hasUnsavedWork: isDirty || restoredDraft !== null || isImportingPhotos,
    hasStartedWrite,
  });

  /** @param {import('../../Types').LashSet} [savedSet] Client detail scrolls to it. */
  function closeEditor(savedSet) {
    skipDiscardConfirmation();
    navigation.popTo('ClientDetail', {clientId, savedSetId: savedSet?.id});
  }

  function saveLashSet() {
    const {addedPhotos, removedPhotoIds} = store.getDraft() ?? {};
    const {formValues, previousValues} = getDraftValues();
    const fields = createFieldsToSave(formValues, lashSetId ? baseSet : null);
    return store.saveLashSet({lashSetId, clientId, fields, previousValues, addedPhotos, removedPhotoIds});
  }

  async function handleValidSubmit() {
    // A second tap skips the limit check, which would count the set that the first tap saved.
    if (lashSetId || hasStartedWrite() || checkSetLimit(clientId)) {
      await runWrite(saveLashSet, closeEditor);
    }
  }

  return {
    form,
    isImportingPhotos,
    setIsImportingPhotos,
    writeError,
    getDraftValues,
    saveDraft,
    submitForm: form.handleSubmit(handleValidSubmit),
    closeEditor,
  };
}
