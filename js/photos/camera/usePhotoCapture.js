import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {LIMITS} from '../../api/generated/constants';
import {useToast} from '../../components/ToastProvider';
import {useAccount, useDraft, usePlatform} from '../../context';
import {strings} from '../../strings';
import {importPhoto} from '../importPhoto';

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
 * Adds the camera's photos to the draft. The shutter is free again as soon as a photo is captured. Conversions run one
 * at a time, and the screen closes only after the last, so that the set cannot be saved without it.
 *
 * @param {import('react').RefObject} previewRef
 * @param {number} initialPhotoCount The number of photos that the set had when the camera opened.
 */
export function usePhotoCapture(previewRef, initialPhotoCount) {
  const platform = usePlatform();
  const {store} = useAccount();
  const showToast = useToast();
  const draft = useDraft();
  const [photoCount, setPhotoCount] = useState(initialPhotoCount);
  const [unfinishedCount, setUnfinishedCount] = useState(0);
  const isCapturingRef = useRef(false);
  const lastImportRef = useRef(null);
  const isClosing = useDeferredClose(unfinishedCount > 0);

  async function captureFile() {
    isCapturingRef.current = true;
    try {
      return await previewRef.current.capturePhoto();
    } finally {
      isCapturingRef.current = false;
    }
  }

  function enqueueImport(sourceUri) {
    const previousImport = Promise.allSettled([lastImportRef.current]);
    lastImportRef.current = previousImport.then(() => importPhoto({store, platform}, sourceUri, draft?.id));
    return lastImportRef.current;
  }

  async function takePhoto() {
    if (isCapturingRef.current) {
      return;
    }
    platform.haptics.triggerSelection();
    setPhotoCount(count => count + 1);
    setUnfinishedCount(count => count + 1);
    try {
      await enqueueImport(await captureFile());
    } catch {
      setPhotoCount(count => count - 1);
      showToast(strings.photos.camera.captureFailed);
    }
    setUnfinishedCount(count => count - 1);
  }

  return {
    photoCount,
    lastPhoto: draft?.addedPhotos.at(-1),
    isFull: photoCount >= LIMITS.photoCountPerSet,
    isImporting: unfinishedCount > 0,
    isClosing,
    takePhoto,
  };
}
