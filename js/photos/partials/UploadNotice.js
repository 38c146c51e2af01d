import {Notice} from '../../components/Notice';
import {usePendingUploads} from '../../context';
import {strings} from '../../strings';
import {describeUploadError} from '../../syncStatus/describeSyncStatus';
import {useUploadRetry} from '../../syncStatus/useUploadRetry';

/**
 * Says why some of `photos` are not uploaded, with Retry, from the first failed attempt on.
 *
 * @param {{photos: {id: string}[], isPendingShown?: boolean}} props `isPendingShown` also explains a photo that only waits.
 */
export function UploadNotice({photos, isPendingShown = false}) {
  const retryUpload = useUploadRetry();
  const allUploads = usePendingUploads();
  const uploads = allUploads.filter(upload => photos.some(photo => photo.id === upload.photoId));
  if (uploads.length === 0) {
    return null;
  }

  // Photos go one at a time, so the failure of another pending photo is also what delays these.
  const failure =
    uploads.find(upload => upload.errorCode) ??
    allUploads.find(upload => upload.uploadState === 'pending' && upload.errorCode);
  if (!failure) {
    return isPendingShown && <Notice tone="neutral" icon="clock-outline" message={strings.photos.viewer.pending} />;
  }
  const affectedUploads = uploads.filter(upload => upload.uploadState === failure.uploadState);
  return (
    <Notice
      tone={failure.uploadState === 'pending' ? 'warning' : 'error'}
      title={strings.photos.formatUploadFailure(affectedUploads.length)}
      message={describeUploadError(failure)}
      action={{
        label: strings.common.retry,
        onPress: () => affectedUploads.forEach(upload => retryUpload(upload.photoId)),
      }}
    />
  );
}
