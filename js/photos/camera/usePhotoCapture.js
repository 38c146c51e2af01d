import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useToast} from '../../components/ToastProvider';
import {useExclusiveAction} from '../../components/useExclusiveAction';
import {usePlatform} from '../../context';
import {strings} from '../../strings';
import {getPhotoLimit, usePhotoImport} from '../usePhotoImport';

/** Delays closing the screen until `isBusy` is false. Returns whether a close is waiting. */
function useDeferredClose(isBusy) {
  const navigation = useNavigation();
  const [closeAction, setCloseAction] = useState(null);

  usePreventRemove(isBusy, ({data}) => setCloseAction(data.action));

  useEffect(() => {
    if (closeAction && !isBusy) {
      navigation.dispatch(closeAction);
    }
  }, [closeAction, isBusy, navigation]);

  return closeAction !== null;
}

/**
 * Adds the camera's photos to `target`. The shutter is free again as soon as a photo is captured. The screen closes
 * only after the last conversion, so that a set cannot be saved without it.
 *
 * @param {import('react').RefObject} previewRef
 * @param {import('../../domain/photoFileNames').PhotoTarget} target
 * @param {number} initialPhotoCount The number of photos that `target` had when the camera opened.
 */
export function usePhotoCapture(previewRef, target, initialPhotoCount) {
  const {haptics} = usePlatform();
  const showToast = useToast();
  const {runExclusive} = useExclusiveAction();
  const {importingCount, isImporting, importedPhotos, importImage, importFromLibrary} = usePhotoImport();
  const isClosing = useDeferredClose(isImporting);
  const photoCount = initialPhotoCount + importedPhotos.length + importingCount;
  const photoLimit = getPhotoLimit(target.type);
  const {camera, importErrors} = strings.photos;

  function reportFailure(error) {
    if (error) {
      showToast(importErrors[error.code] ?? camera.captureFailed);
    }
  }

  async function capturePhoto() {
    haptics.triggerSelection();
    const capture = previewRef.current.capturePhoto();
    importImage(capture, target).then(reportFailure);
    // The import reports a failed capture too.
    await Promise.allSettled([capture]);
  }

  return {
    isForForms: target.type === 'formPhoto',
    photoCount,
    photoLimit,
    lastPhoto: importedPhotos.at(-1),
    isFull: photoCount >= photoLimit,
    isImporting,
    isClosing,
    takePhoto: () => runExclusive(capturePhoto),
    pickPhotos: () => importFromLibrary(target, photoLimit - photoCount),
  };
}
