import {useRef} from 'react';
import {useAutoClose} from '../../components/useAutoClose';
import {useDraft} from '../../context';
import {BlackScreen} from '../partials/BlackScreen';
import {CameraUnavailable} from './CameraUnavailable';
import {CameraView} from './CameraView';
import {useCameraDevice} from './useCameraDevice';
import {usePhotoCapture} from './usePhotoCapture';

export function CameraScreen({route}) {
  const previewRef = useRef(null);
  const {status, device, loadDevice, reportFailure} = useCameraDevice();
  const capture = usePhotoCapture(previewRef, route.params.photoCount);
  // The draft is discarded when another device deletes its set or client.
  useAutoClose(useDraft() === null);

  return (
    <BlackScreen>
      {status === 'ready' ? (
        <CameraView previewRef={previewRef} device={device} capture={capture} onError={reportFailure} />
      ) : (
        <CameraUnavailable status={status} onRetry={loadDevice} />
      )}
    </BlackScreen>
  );
}
