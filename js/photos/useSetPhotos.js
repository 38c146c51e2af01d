import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {LIMITS} from '../api/generated/constants';
import {getSaveErrorMessage} from '../components/getSaveErrorMessage';
import {useToast} from '../components/ToastProvider';
import {useAccount, useDraftPhotos, usePlatform} from '../context';
import {strings} from '../strings';
import {importPhoto} from './importPhoto';

const PHOTO_LIMIT = LIMITS.photoCountPerSet;

/** The photos that the edited set has once its draft is saved, and the actions that change them. */
export function useSetPhotos({savedPhotos, ensureDraft, onImportingChange}) {
  const navigation = useNavigation();
  const platform = usePlatform();
  const {store} = useAccount();
  const showToast = useToast();
  const {addedPhotos = [], removedPhotoIds = []} = useDraftPhotos();
  const [importingCount, setImportingCount] = useState(0);
  const isAddingRef = useRef(false);

  const keptPhotos = savedPhotos.filter(photo => !removedPhotoIds.includes(photo.id));
  const photos = [...keptPhotos, ...addedPhotos.map(photo => ({...photo, uploadState: 'pending'}))];
  const remainingCount = PHOTO_LIMIT - photos.length;
  const isImporting = importingCount > 0;

  useEffect(() => {
    onImportingChange(isImporting);
  }, [isImporting, onImportingChange]);

  async function runWithDraft(action) {
    try {
      if (await ensureDraft()) {
        await action();
      }
    } catch (error) {
      showToast(getSaveErrorMessage(error));
    }
  }

  async function addPhotos(openSource) {
    if (remainingCount <= 0) {
      showToast(strings.photos.formatLimitReached(PHOTO_LIMIT));
    } else if (!isAddingRef.current) {
      isAddingRef.current = true;
      await runWithDraft(openSource);
      isAddingRef.current = false;
    }
  }

  /** Converts one photo at a time, which bounds the memory in use. */
  async function importPhotos(sourceUris, draftId) {
    let failureCount = 0;
    for (const [index, sourceUri] of sourceUris.entries()) {
      setImportingCount(sourceUris.length - index);
      try {
        await importPhoto({store, platform}, sourceUri, draftId);
      } catch {
        failureCount += 1;
      }
    }
    if (failureCount > 0) {
      showToast(strings.photos.formatImportFailure(failureCount));
    }
  }

  /** Android's fallback picker ignores the selection limit. */
  async function discardExcessPhotos(sourceUris) {
    if (sourceUris.length > 0) {
      showToast(strings.photos.formatImportOverflow(sourceUris.length, PHOTO_LIMIT));
      await Promise.allSettled(sourceUris.map(uri => platform.photoFiles.deleteTemporaryFile(uri)));
    }
  }

  async function openPicker() {
    const draftId = store.getDraft().id;
    // The picker closes before it has copied the selection, which takes a while for photos in the cloud.
    setImportingCount(1);
    try {
      const sourceUris = await platform.photoLibrary.pickPhotos(remainingCount);
      await discardExcessPhotos(sourceUris.slice(remainingCount));
      await importPhotos(sourceUris.slice(0, remainingCount), draftId);
    } catch {
      showToast(strings.photos.field.pickerFailed);
    }
    setImportingCount(0);
  }

  function openCamera() {
    navigation.navigate('Camera', {photoCount: photos.length});
  }

  return {
    photos,
    importingCount,
    addFromCamera: () => addPhotos(openCamera),
    addFromLibrary: () => addPhotos(openPicker),
    removePhoto: photo => runWithDraft(() => store.removeDraftPhoto(photo.id)),
  };
}
