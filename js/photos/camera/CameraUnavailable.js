import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadingState} from '../../components/LoadingState';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useAutoClose} from '../../components/useAutoClose';
import {usePlatform} from '../../context';
import {strings} from '../../strings';

const ICONS = {denied: 'camera-lock-outline', missing: 'camera-off-outline', failed: 'camera-off-outline'};

/**
 * @param {object} props
 * @param {'loading' | 'denied' | 'missing' | 'failed'} props.status
 * @param {ReturnType<import('./usePhotoCapture').usePhotoCapture>} props.capture
 * @param {() => void} props.onRetry
 */
export function CameraUnavailable({status, capture, onRetry}) {
  const navigation = useNavigation();
  const {linking} = usePlatform();
  const {camera} = strings.photos;
  // A photo from the library closes this screen, which cannot show it.
  const [initialPhotoCount] = useState(capture.photoCount);
  useAutoClose(!capture.isImporting && capture.photoCount > initialPhotoCount);
  return (
    <>
      <ScreenHeader isModal title={camera.title} />
      {status === 'loading' ? (
        <LoadingState />
      ) : (
        <EmptyState icon={ICONS[status]} {...camera[status]}>
          {status === 'denied' && <Button label={strings.photos.openSettings} onPress={() => linking.openSettings()} />}
          {status === 'failed' && <Button label={strings.common.retry} icon="refresh" onPress={onRetry} />}
          <Button
            label={camera.library}
            variant={status === 'missing' ? 'primary' : 'text'}
            isLoading={capture.isImporting}
            onPress={capture.pickPhotos}
          />
          <Button label={camera.back} variant="text" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </>
  );
}
