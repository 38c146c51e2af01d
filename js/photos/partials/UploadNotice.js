import {Notice} from '../../components/Notice';
import {usePendingUploads} from '../../context';
import {strings} from '../../strings';
import {describeUploadError} from '../../syncStatus/describeSyncStatus';
import {useUploadRetry} from '../../syncStatus/useUploadRetry';

/**
 * Says why some of `photos` are not uploaded, with Retry, from the first failed attempt on.
 *
 * @param {{photos: {id: string}[], isOverlay?: boolean}} props `isOverlay` is for a notice over a full-screen photo. It
 *   also explains a pending upload, because that photo has no badge.
 */
export function UploadNotice({photos, isOverlay = false}) {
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
    return isOverlay && <Notice isPinned tone="neutral" icon="clock-outline" message={strings.photos.viewer.pending} />;
  }
  const affectedUploads = uploads.filter(upload => upload.uploadState === failure.uploadState);
  return (
    <Notice
      isPinned={isOverlay}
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
