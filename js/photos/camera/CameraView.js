import {IconButton} from '../../components/IconButton';
import {ScreenHeader} from '../../components/ScreenHeader';
import {usePlatform} from '../../context';
import {strings} from '../../strings';
import {useTheme} from '../../theme';
import {ShutterBar} from './ShutterBar';
import {useCameraSession} from './useCameraSession';
import {Viewfinder} from './Viewfinder';

// Beyond this, digital zoom blurs single lashes.
const MAX_ZOOM = 6;

function getStatusMessage({isInterrupted}, {isFull}) {
  if (isInterrupted) {
    return strings.photos.camera.interrupted;
  }
  return isFull ? strings.photos.camera.full : null;
}

export function CameraView({previewRef, device, capture, onError}) {
  const {Preview} = usePlatform().camera;
  const {colors} = useTheme();
  const session = useCameraSession(previewRef);
  const {camera} = strings.photos;

  const torchButton = (
    <IconButton
      role="switch"
      aria-checked={session.isTorchOn}
      label={camera.torch}
      icon={session.isTorchOn ? 'flashlight' : 'flashlight-off'}
      color={session.isTorchOn ? 'onPrimary' : 'onSurface'}
      style={session.isTorchOn && {backgroundColor: colors.primary}}
      onPress={session.toggleTorch}
    />
  );

  return (
    <>
      <ScreenHeader
        isModal
        title={camera.title}
        subtitle={camera.formatCapacity(capture.photoCount, capture.photoLimit)}
        actions={device.hasTorch && torchButton}
      />
      <Viewfinder
        zoom={session.zoom}
        maxZoom={Math.min(device.maxZoom, MAX_ZOOM)}
        photoCount={capture.photoCount}
        hint={capture.isForForms ? camera.formHint : camera.hint}
        statusMessage={getStatusMessage(session, capture)}
        onZoomChange={session.setZoom}
        onFocus={session.focusOnPoint}>
        <Preview device={device} onError={onError} {...session.previewProps} />
      </Viewfinder>
      <ShutterBar capture={capture} isCameraRunning={session.isRunning && !session.isInterrupted} />
    </>
  );
}
