import {useRef} from 'react';
import {BlackScreen} from '../partials/BlackScreen';
import {CameraUnavailable} from './CameraUnavailable';
import {CameraView} from './CameraView';
import {useCameraDevice} from './useCameraDevice';
import {usePhotoCapture} from './usePhotoCapture';

export function CameraScreen({route}) {
  const previewRef = useRef(null);
  const {status, device, retry, reportFailure} = useCameraDevice();
  const capture = usePhotoCapture(previewRef, route.params.photoCount);
  return (
    <BlackScreen>
      {status === 'ready' ? (
        <CameraView previewRef={previewRef} device={device} capture={capture} onError={reportFailure} />
      ) : (
        <CameraUnavailable status={status} onRetry={retry} />
      )}
    </BlackScreen>
  );
}
