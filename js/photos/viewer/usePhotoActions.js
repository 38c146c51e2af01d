import {useState} from 'react';
import {useConfirmation} from '../../components/ConfirmationProvider';
import {getSaveErrorMessage} from '../../components/getSaveErrorMessage';
import {useToast} from '../../components/ToastProvider';
import {useAccount, usePlatform} from '../../context';
import {strings} from '../../strings';

/** Save, Share and Delete for one photo. `runningAction` is 'save', 'share' or null. */
export function usePhotoActions(lashSet, photo) {
  const {haptics, linking, logger, photoLibrary, share} = usePlatform();
  const {store, photoCache} = useAccount();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [runningAction, setRunningAction] = useState(null);
  const {viewer} = strings.photos;

  async function runWithFile(actionName, action, failureMessage) {
    setRunningAction(actionName);
    const uri = await photoCache.loadPhotoUri(photo, 'full').catch(error => logger.logError('load photo', error));
    if (uri) {
      await action(uri).catch(error => {
        logger.logError(`${actionName} photo`, error);
        showToast(failureMessage);
      });
    } else {
      showToast(strings.photos.uploadErrors.file_missing);
    }
    setRunningAction(null);
  }

  async function saveFile(uri) {
    if (await photoLibrary.requestSavePermission()) {
      await photoLibrary.savePhoto(uri);
      haptics.triggerSuccess();
      showToast(viewer.saved);
    } else if (await requestConfirmation({...viewer.saveDenied, icon: 'image-lock-outline'})) {
      await linking.openSettings();
    }
  }

  async function shareFile(uri) {
    await share.shareFile({uri, mimeType: 'image/jpeg', fileName: viewer.formatFileName(lashSet.date)});
  }

  async function deletePhoto() {
    if (await requestConfirmation({...viewer.deleteConfirmation, icon: 'trash-can-outline', isDestructive: true})) {
      await store.deleteRecord('photo', photo.id).catch(error => showToast(getSaveErrorMessage(error)));
    }
  }

  return {
    runningAction,
    savePhoto: () => runWithFile('save', saveFile, viewer.saveFailed),
    sharePhoto: () => runWithFile('share', shareFile, viewer.shareFailed),
    deletePhoto,
  };
}
