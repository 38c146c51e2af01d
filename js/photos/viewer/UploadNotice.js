import {Notice} from '../../components/Notice';
import {useUploadRetry} from '../../syncStatus/useUploadRetry';
import {useUnsyncedItems} from '../../context';
import {strings} from '../../strings';

/** Says why a photo is not uploaded, with Retry after a failure. Renders nothing for an uploaded photo. */
export function UploadNotice({photoId}) {
  const retryUpload = useUploadRetry();
  const upload = useUnsyncedItems().find(item => item.op === 'upload' && item.recordId === photoId);
  const {uploadFailed, uploadErrors, viewer} = strings.photos;

  if (!upload) {
    return null;
  }
  if (upload.state === 'pending') {
    return <Notice tone="neutral" icon="clock-outline" message={viewer.pending} />;
  }
  return (
    <Notice
      title={uploadFailed}
      message={uploadErrors[upload.errorCode] ?? viewer.storedLocally}
      action={{label: strings.common.retry, onPress: () => retryUpload(photoId)}}
    />
  );
}
