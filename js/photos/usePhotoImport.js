import {useState} from 'react';
import {useConfirmation} from '../components/ConfirmationProvider';
import {useToast} from '../components/ToastProvider';
import {useExclusiveAction} from '../components/useExclusiveAction';
import {useAccount, usePlatform} from '../context';
import {ENTITIES} from '../domain/entities';
import {strings} from '../strings';

/** @typedef {import('../domain/photoFileNames').PhotoTarget} PhotoTarget */

/** @param {PhotoTarget['type']} targetType */
export function getPhotoLimit(targetType) {
  return ENTITIES[targetType === 'draft' ? 'photo' : targetType].maxCountPerParent;
}

/** Imports images into a draft, a set or a client's forms, and counts those that are unfinished. */
export function usePhotoImport() {
  const {linking, logger, photoFiles, photoLibrary} = usePlatform();
  const {photoImporter} = useAccount();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const {runExclusive, isRunning: isPicking} = useExclusiveAction();
  const [{importingCount, importedPhotos}, setProgress] = useState({importingCount: 0, importedPhotos: []});

  /**
   * @param {string | Promise<string>} sourceUri The image counts as importing while it is being captured.
   * @param {PhotoTarget} target
   * @returns {Promise<Error | null>} The failure.
   */
  async function importImage(sourceUri, target) {
    setProgress(progress => ({...progress, importingCount: progress.importingCount + 1}));
    let photo = null;
    try {
      photo = await photoImporter.importPhoto(await sourceUri, target);
      return null;
    } catch (error) {
      logger.logError('import photo', error);
      return error;
    } finally {
      setProgress(progress => ({
        importingCount: progress.importingCount - 1,
        importedPhotos: progress.importedPhotos.concat(photo ?? []),
      }));
    }
  }

  async function importSelection(target, remainingCount) {
    const sourceUris = await photoLibrary.pickPhotos(remainingCount);
    const imports = sourceUris.slice(0, remainingCount).map(uri => importImage(uri, target));
    // Before Android 13 the picker does not enforce the limit.
    const excessUris = sourceUris.slice(remainingCount);
    if (excessUris.length > 0) {
      showToast(strings.photos.formatImportOverflow(excessUris.length, getPhotoLimit(target.type)));
      await Promise.all(excessUris.map(uri => photoFiles.deleteTemporaryFile(uri)));
    }
    const errors = (await Promise.all(imports)).filter(Boolean);
    if (errors.length > 0) {
      showToast(strings.photos.importErrors[errors[0].code] ?? strings.photos.formatImportFailure(errors.length));
    }
  }

  async function explainPickerError(error) {
    if (error.code !== 'permission_denied') {
      logger.logError('pick photos', error);
      showToast(strings.photos.field.pickerFailed);
    } else if (await requestConfirmation({...strings.photos.field.pickerDenied, icon: 'image-lock-outline'})) {
      await linking.openSettings();
    }
  }

  /** Opens the picker for at most `remainingCount` photos. */
  function importFromLibrary(target, remainingCount) {
    return runExclusive(() => importSelection(target, remainingCount)).catch(explainPickerError);
  }

  // The picker closes before it has copied the selection, which takes a while for photos in the cloud.
  const isImporting = isPicking || importingCount > 0;
  return {importingCount, isImporting, importedPhotos, importImage, importFromLibrary};
}
