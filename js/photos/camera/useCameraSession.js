import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {usePlatform} from '../../context';

// The camera rejects a zoom, torch or focus request that is superseded or that its hardware lacks. Neither is a
// failure of the session, and the preview shows the actual state.
function ignoreRejectedRequest() {}

/** Runs the preview while the screen and the app are in front, and applies zoom and torch each time it starts. */
export function useCameraSession(previewRef) {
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
