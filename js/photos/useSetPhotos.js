import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {LIMITS} from '../api/generated/constants';
import {getSaveErrorMessage} from '../components/getSaveErrorMessage';
import {useToast} from '../components/ToastProvider';
import {useAccount, useDraftPhotos} from '../context';
import {strings} from '../strings';
import {usePhotoImport} from './usePhotoImport';

/** The photos that the edited set has once its draft is saved, and the actions that change them. */
export function useSetPhotos({savedPhotos, ensureDraft, onImportingChange}) {
  const navigation = useNavigation();
  const {store} = useAccount();
  const showToast = useToast();
  const {addedPhotos = [], removedPhotoIds = []} = useDraftPhotos();
  const {importingCount, isImporting, importFromLibrary} = usePhotoImport();

  const keptPhotos = savedPhotos.filter(photo => !removedPhotoIds.includes(photo.id));
  const photos = [...keptPhotos, ...addedPhotos.map(photo => ({...photo, uploadState: 'pending'}))];
  const remainingCount = LIMITS.photoCountPerSet - photos.length;

  useEffect(() => {
    onImportingChange(isImporting);
  }, [isImporting, onImportingChange]);

  async function runWithDraft(action) {
    try {
      if (await ensureDraft()) {
        await action(store.getDraft());
      }
    } catch (error) {
      showToast(getSaveErrorMessage(error));
    }
  }

  function addPhotos(openSource) {
    if (remainingCount <= 0) {
      showToast(strings.photos.formatLimitReached(LIMITS.photoCountPerSet));
    } else if (!isImporting) {
      runWithDraft(draft => openSource({type: 'draft', id: draft.id}, draft.clientId));
    }
  }

  return {
    photos,
    importingCount: isImporting ? Math.max(importingCount, 1) : 0,
    addFromCamera: () =>
      addPhotos((target, clientId) => navigation.navigate('Camera', {target, clientId, photoCount: photos.length})),
    addFromLibrary: () => addPhotos(target => importFromLibrary(target, remainingCount)),
    removePhoto: photo => runWithDraft(() => store.removeDraftPhoto(photo.id)),
  };
}
