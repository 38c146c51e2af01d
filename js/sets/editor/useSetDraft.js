import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useEffectEvent, useRef} from 'react';
import {getSaveErrorMessage} from '../../components/getSaveErrorMessage';
import {useToast} from '../../components/ToastProvider';
import {useDiscardConfirmation} from '../../components/useDiscardConfirmation';
import {useAccount, useDraftPhotos} from '../../context';
import {areMapsEqual} from '../../lashMap/compareMaps';
import {strings} from '../../strings';

/** @returns {() => Promise<boolean>} Discards the draft and shows any failure. Resolves with whether it succeeded. */
export function useDiscardDraft() {
  const {store} = useAccount();
  const showToast = useToast();
  return useCallback(async () => {
    try {
      await store.discardDraft();
      return true;
    } catch (error) {
      showToast(getSaveErrorMessage(error));
      return false;
    }
  }, [store, showToast]);
}

/** Takes the map that the Map editor wrote to the draft. Its name fills a style name that the user has not typed. */
function useEditedMap({getValues, setValue}) {
  const {store} = useAccount();
  const filledNameRef = useRef('');

  useFocusEffect(
    useCallback(() => {
      const {formValues, mapName} = store.getDraft() ?? {};
      if (formValues?.map !== undefined && !areMapsEqual(formValues.map, getValues('map'))) {
        setValue('map', formValues.map);
      }
      if (mapName && ['', filledNameRef.current].includes(getValues('styleName').trim())) {
        filledNameRef.current = mapName;
        setValue('styleName', mapName);
      }
    }, [store, getValues, setValue]),
  );
}

/**
 * Writes each change of `form` to the store's draft, and asks before the draft is discarded.
 *
 * @param {object} options
 * @param {import('react-hook-form').UseFormReturn} options.form
 * @param {() => import('../../components/useSyncedForm').FormChanges} options.getChanges
 * @param {() => Partial<import('../../Types').Draft>} options.getDraftValues
 * @param {boolean} options.hasUnsavedWork Apart from the draft's photos.
 * @param {() => boolean} options.hasStartedWrite While true, no draft is written: it would outlive the save.
 * @returns {{saveDraft: () => Promise<boolean>, skipDiscardConfirmation: () => void}} `saveDraft` shows any failure,
 *   and resolves with whether the draft is stored.
 */
export function useSetDraft({form, getChanges, getDraftValues, hasUnsavedWork, hasStartedWrite}) {
  const navigation = useNavigation();
  const {store} = useAccount();
  const showToast = useToast();
  const discardDraft = useDiscardDraft();
  const {addedPhotos = [], removedPhotoIds = []} = useDraftPhotos();
  const isDirty = hasUnsavedWork || addedPhotos.length + removedPhotoIds.length > 0;
  useEditedMap(form);

  async function saveDraft() {
    if (hasStartedWrite()) {
      return false;
    }
    try {
      await store.saveDraftValues(getDraftValues());
      return true;
    } catch (error) {
      showToast(getSaveErrorMessage(error));
      return false;
    }
  }

  // A value that follows the sync is no change, and starts no draft.
  const handleValuesChange = useEffectEvent(() => {
    if (store.getDraft() || Object.keys(getChanges().changedValues).length > 0) {
      saveDraft();
    }
  });
  const {subscribe} = form;
  useEffect(() => subscribe({formState: {values: true}, callback: () => handleValuesChange()}), [subscribe]);

  // Undoing a change, or opening the camera to no effect, leaves a draft that holds nothing.
  useEffect(() => {
    return isDirty ? undefined : navigation.addListener('beforeRemove', () => store.getDraft() && discardDraft());
  }, [navigation, store, isDirty, discardDraft]);

  const skipDiscardConfirmation = useDiscardConfirmation({
    isDirty,
    message: strings.sets.editor.formatDiscardMessage(addedPhotos.length),
    onDiscard: discardDraft,
  });

  return {saveDraft, skipDiscardConfirmation};
}
