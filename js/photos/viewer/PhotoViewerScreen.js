import {useClientRecords} from '../../context';
import {BlackScreen} from '../partials/BlackScreen';
import {RecordsPlaceholder} from '../partials/RecordsPlaceholder';
import {SetPhotoViewer} from './SetPhotoViewer';

export function PhotoViewerScreen({route}) {
  const {clientId, lashSetId, photoId} = route.params;
  const {status, lashSets, photosBySetId, retry} = useClientRecords(clientId, {requiredSetId: lashSetId});
  const photos = photosBySetId.get(lashSetId) ?? [];

  return (
    <BlackScreen>
      {photos.length > 0 ? (
        <SetPhotoViewer lashSet={lashSets.find(({id}) => id === lashSetId)} photos={photos} initialPhotoId={photoId} />
      ) : (
        <RecordsPlaceholder status={status} onRetry={retry} />
      )}
    </BlackScreen>
  );
}
