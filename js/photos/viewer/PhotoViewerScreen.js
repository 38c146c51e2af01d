import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useClientRecords} from '../../context';
import {BlackScreen} from '../partials/BlackScreen';
import {RecordsPlaceholder} from '../partials/RecordsPlaceholder';
import {SetPhotoViewer} from './SetPhotoViewer';

export function PhotoViewerScreen({navigation, route}) {
  const {clientId, lashSetId, photoId} = route.params;
  const {status, lashSets, photosBySetId, retry} = useClientRecords(clientId);
  const isFocused = useIsFocused();
  const photos = photosBySetId.get(lashSetId) ?? [];
  const isEmpty = status === 'ready' && photos.length === 0;

  useEffect(() => {
    if (isEmpty && isFocused) {
      navigation.goBack();
    }
  }, [isEmpty, isFocused, navigation]);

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
