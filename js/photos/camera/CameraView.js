import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {IconButton} from '../../components/IconButton';
import {ScreenHeader} from '../../components/ScreenHeader';
import {usePlatform} from '../../context';
import {strings} from '../../strings';
import {useTheme} from '../../theme';
import {ShutterBar} from './ShutterBar';
import {Viewfinder} from './Viewfinder';

// Beyond this, digital zoom blurs single lashes.
const MAX_ZOOM = 6;

// The camera rejects a zoom, torch or focus request that is superseded or that its hardware lacks. Neither is a
// failure of the session, and the preview shows the actual state.
function ignoreRejectedRequest() {}

/** Runs the preview while the screen and the app are in front, and applies zoom and torch each time it starts. */
function useCameraSession(previewRef) {
  const {appState} = usePlatform();
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  const [isRunning, setIsRunning] = useState(false);
  const [isInterrupted, setIsInterrupted] = useState(false);
  const [zoom, setZoom] = useState(1);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const onStarted = useCallback(() => setIsRunning(true), []);
  const onStopped = useCallback(() => setIsRunning(false), []);

  useEffect(() => appState.subscribe(state => setIsForeground(state !== 'background')), [appState]);

  useEffect(() => {
    if (isRunning) {
      previewRef.current.setZoom(zoom).catch(ignoreRejectedRequest);
    }
  }, [isRunning, previewRef, zoom]);

  useEffect(() => {
    if (isRunning) {
      previewRef.current.setTorch(isTorchOn).catch(ignoreRejectedRequest);
    }
  }, [isRunning, previewRef, isTorchOn]);

  return {
    previewProps: {
      ref: previewRef,
      isActive: isFocused && isForeground,
      onStarted,
      onStopped,
      onInterruptionStarted: () => setIsInterrupted(true),
      onInterruptionEnded: () => setIsInterrupted(false),
    },
    isRunning,
    isInterrupted,
    zoom,
    setZoom,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    focusOnPoint: point => previewRef.current.focusOnPoint(point).catch(ignoreRejectedRequest),
  };
}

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
