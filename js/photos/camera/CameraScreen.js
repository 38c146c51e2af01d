import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadingState} from '../../components/LoadingState';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useAutoClose} from '../../components/useAutoClose';
import {useClient, useDraft, usePlatform} from '../../context';
import {strings} from '../../strings';
import {BlackScreen} from '../partials/BlackScreen';
import {CameraView} from './CameraView';
import {usePhotoCapture} from './usePhotoCapture';

const ICONS = {denied: 'camera-lock-outline', missing: 'camera-off-outline', failed: 'camera-off-outline'};

async function requestDevice(camera) {
  const device = await camera.findDevice();
  if (!device) {
    return {status: 'missing'};
  }
  return (await camera.requestPermission()) ? {status: 'ready', device} : {status: 'denied'};
}

/**
 * Finds the camera and asks for access to it.
 *
 * @returns {{status: 'loading' | 'ready' | 'missing' | 'denied' | 'failed', device?: {hasTorch: boolean, maxZoom: number},
 *   loadDevice: () => void, reportFailure: (error: Error) => void}}
 */
function useCameraDevice() {
  const {appState, camera, logger} = usePlatform();
  const [state, setState] = useState({status: 'loading'});

  const reportFailure = useCallback(
    error => {
      logger.logError('start camera', error);
      setState({status: 'failed'});
    },
    [logger],
  );

  const loadDevice = useCallback(() => {
    requestDevice(camera).then(setState, reportFailure);
  }, [camera, reportFailure]);

  useEffect(loadDevice, [loadDevice]);

  useEffect(() => {
    // The user may have allowed access in the system settings.
    return appState.subscribe(nextAppState => {
      if (nextAppState === 'active' && state.status === 'denied' && camera.hasPermission()) {
        loadDevice();
      }
    });
  }, [appState, camera, loadDevice, state.status]);

  return {...state, loadDevice, reportFailure};
}

/**
 * @param {object} props
 * @param {'loading' | 'denied' | 'missing' | 'failed'} props.status
 * @param {ReturnType<typeof usePhotoCapture>} props.capture
 * @param {() => void} props.onRetry
 */
function CameraUnavailable({status, capture, onRetry}) {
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

/** Route parameters: `target`, its client's `clientId`, and the `photoCount` that it has so far. */
export function CameraScreen({route}) {
  const {target, clientId, photoCount} = route.params;
  const previewRef = useRef(null);
  const {status, device, loadDevice, reportFailure} = useCameraDevice();
  const capture = usePhotoCapture(previewRef, target, photoCount);
  const client = useClient(clientId);
  const draft = useDraft();
  // Another device can delete the client, or the set of the draft.
  useAutoClose(!client || (target.type === 'draft' && !draft));

  return (
    <BlackScreen>
      {status === 'ready' ? (
        <CameraView previewRef={previewRef} device={device} capture={capture} onError={reportFailure} />
      ) : (
        <CameraUnavailable status={status} capture={capture} onRetry={loadDevice} />
      )}
    </BlackScreen>
  );
}
