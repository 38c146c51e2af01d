import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadingState} from '../../components/LoadingState';
import {ScreenHeader} from '../../components/ScreenHeader';
import {usePlatform} from '../../context';
import {strings} from '../../strings';

const ICONS = {denied: 'camera-lock-outline', missing: 'camera-off-outline', failed: 'camera-off-outline'};

/** @param {{status: 'loading' | 'denied' | 'missing' | 'failed', onRetry: () => void}} props */
export function CameraUnavailable({status, onRetry}) {
  const navigation = useNavigation();
  const {linking} = usePlatform();
  const {camera} = strings.photos;
  return (
    <>
      <ScreenHeader isModal title={camera.title} />
      {status === 'loading' ? (
        <LoadingState />
      ) : (
        <EmptyState icon={ICONS[status]} {...camera[status]}>
          {status === 'denied' && <Button label={strings.photos.openSettings} onPress={() => linking.openSettings()} />}
          {status === 'failed' && <Button label={strings.common.retry} onPress={onRetry} />}
          <Button
            label={camera.backToSet}
            variant={status === 'missing' ? 'primary' : 'text'}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      )}
    </>
  );
}
