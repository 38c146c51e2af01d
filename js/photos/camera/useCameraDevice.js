import {useCallback, useEffect, useState} from 'react';
import {usePlatform} from '../../context';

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
export function useCameraDevice() {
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
