import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {getSaveErrorMessage} from '../../components/getSaveErrorMessage';
import {useToast} from '../../components/ToastProvider';
import {useDiscardConfirmation} from '../../components/useDiscardConfirmation';
import {useAccount, useDraftPhotos} from '../../context';
import {strings} from '../../strings';
import {useDiscardDraft} from './useDiscardDraft';

/**
 * Writes each change of `form` to the store's draft, and asks before the draft is discarded.
 *
 * @param {object} options
 * @param {import('react-hook-form').UseFormReturn} options.form
 * @param {string} options.clientId
 * @param {string | null} options.lashSetId
 * @param {() => import('./formValues').FormValues} options.getUnsavedValues
 * @param {boolean} options.hasOtherChanges Whether there is unsaved work that the form's state does not show.
 * @param {{current: boolean}} options.hasStartedWriteRef While true, no draft is written: it would outlive the save.
 * @returns {{saveDraft: () => Promise<boolean>, skipDiscardConfirmation: () => void}} `saveDraft` shows any failure,
 *   and resolves with whether the draft is stored.
 */
export function useSetDraft({form, clientId, lashSetId, getUnsavedValues, hasOtherChanges, hasStartedWriteRef}) {
  const navigation = useNavigation();
  const {store} = useAccount();
  const showToast = useToast();
  const discardDraft = useDiscardDraft();
  const {addedPhotos = [], removedPhotoIds = []} = useDraftPhotos();
  const isDirty = form.formState.isDirty || hasOtherChanges || addedPhotos.length + removedPhotoIds.length > 0;

  const saveDraft = useCallback(async () => {
    if (hasStartedWriteRef.current) {
      return false;
    }
    try {
      await store.saveDraftValues({clientId, lashSetId, formValues: getUnsavedValues()});
      return true;
    } catch (error) {
      showToast(getSaveErrorMessage(error));
      return false;
    }
  }, [store, showToast, clientId, lashSetId, getUnsavedValues, hasStartedWriteRef]);

  const {subscribe, setValue} = form;
  useEffect(() => subscribe({formState: {values: true}, callback: saveDraft}), [subscribe, saveDraft]);

  // The Map editor writes its result to the draft.
  useEffect(() => {
    return navigation.addListener('focus', () => {
      const map = store.getDraft()?.formValues.map;
      if (map !== undefined) {
        setValue('map', map, {shouldDirty: true});
      }
    });
  }, [navigation, store, setValue]);

  // Undoing a change, or opening the camera or the Map editor to no effect, leaves a draft that holds nothing.
  useEffect(() => {
    return isDirty ? undefined : navigation.addListener('beforeRemove', discardDraft);
  }, [navigation, isDirty, discardDraft]);

  const skipDiscardConfirmation = useDiscardConfirmation({
    isDirty,
    message: strings.sets.editor.formatDiscardMessage(addedPhotos.length),
    onDiscard: discardDraft,
  });

  return {saveDraft, skipDiscardConfirmation};
}
