import {useRef} from 'react';
import {useAutoClose} from '../../components/useAutoClose';
import {useClient, useDraft} from '../../context';
import {BlackScreen} from '../partials/BlackScreen';
import {CameraUnavailable} from './CameraUnavailable';
import {CameraView} from './CameraView';
import {useCameraDevice} from './useCameraDevice';
import {usePhotoCapture} from './usePhotoCapture';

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
