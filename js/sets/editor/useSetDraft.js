import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {getSaveErrorMessage} from '../../components/getSaveErrorMessage';
import {useToast} from '../../components/ToastProvider';
import {useDiscardConfirmation} from '../../components/useDiscardConfirmation';
import {useAccount, useDraft} from '../../context';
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
 * @returns {{saveDraft: () => Promise<void>, requestDraftSave: () => void, skipDiscardConfirmation: () => void}}
 *   `saveDraft` rejects on a failure, and `requestDraftSave` shows it.
 */
export function useSetDraft({form, clientId, lashSetId, getUnsavedValues, hasOtherChanges, hasStartedWriteRef}) {
  const navigation = useNavigation();
  const {store} = useAccount();
  const showToast = useToast();
  const discardDraft = useDiscardDraft();
  const {addedPhotos = [], removedPhotoIds = []} = useDraft() ?? {};
  const isDirty = form.formState.isDirty || hasOtherChanges || addedPhotos.length + removedPhotoIds.length > 0;

  const saveDraft = useCallback(async () => {
    if (!hasStartedWriteRef.current) {
      const formDraft = {clientId, lashSetId, formValues: getUnsavedValues()};
      await store.updateDraft(draft => ({addedPhotos: [], removedPhotoIds: [], ...draft, ...formDraft}));
    }
  }, [store, clientId, lashSetId, getUnsavedValues, hasStartedWriteRef]);

  const requestDraftSave = useCallback(
    () => saveDraft().catch(error => showToast(getSaveErrorMessage(error))),
    [saveDraft, showToast],
  );

  const {subscribe} = form;
  useEffect(() => subscribe({formState: {values: true}, callback: requestDraftSave}), [subscribe, requestDraftSave]);

  // The Map editor writes its map to the draft, and that map may have been discarded.
  useEffect(
    () => navigation.addListener('focus', () => store.getDraft() && requestDraftSave()),
    [navigation, store, requestDraftSave],
  );

  // Undoing a change, or opening the camera or the Map editor to no effect, leaves a draft that holds nothing.
  useEffect(() => {
    return isDirty ? undefined : navigation.addListener('beforeRemove', discardDraft);
  }, [navigation, isDirty, discardDraft]);

  const skipDiscardConfirmation = useDiscardConfirmation({
    isDirty,
    message: strings.sets.editor.formatDiscardMessage(addedPhotos.length),
    onDiscard: discardDraft,
  });

  return {saveDraft, requestDraftSave, skipDiscardConfirmation};
}
