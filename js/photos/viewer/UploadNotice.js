import {getSaveErrorMessage} from '../../components/getSaveErrorMessage';
import {Notice} from '../../components/Notice';
import {useToast} from '../../components/ToastProvider';
import {useAccount, useUnsyncedItems} from '../../context';
import {strings} from '../../strings';

/** Says why a photo is not uploaded, with Retry after a failure. Renders nothing for an uploaded photo. */
export function UploadNotice({photoId}) {
  const {photoUploader} = useAccount();
  const showToast = useToast();
  const upload = useUnsyncedItems().find(item => item.op === 'upload' && item.recordId === photoId);
  const {uploadErrors, viewer} = strings.photos;

  function retryUpload() {
    photoUploader.retryUpload(photoId).catch(error => showToast(getSaveErrorMessage(error)));
  }

  if (!upload) {
    return null;
  }
  if (upload.state === 'pending') {
    return <Notice tone="neutral" icon="clock-outline" message={viewer.pending} />;
  }
  return (
    <Notice
      title={viewer.failed}
      message={uploadErrors[upload.errorCode] ?? uploadErrors.default}
      action={{label: strings.common.retry, onPress: retryUpload}}
    />
  );
}
