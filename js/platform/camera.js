import {useImperativeHandle, useRef} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {Camera, getCameraDevice, usePhotoOutput, VisionCamera} from 'react-native-vision-camera';
import {convertPathToUri} from './filePaths';

/**
 * @typedef {object} CameraDevice
 * @property {boolean} hasTorch
 * @property {number} maxZoom Relative to the main lens, like every zoom that this adapter takes.
 * @property {number} mainLensZoom The native zoom of the main lens.
 * @property {import('react-native-vision-camera').CameraDevice} nativeDevice
 */

// A virtual device that includes the ultra-wide lens lets an iPhone switch to macro when the main lens cannot focus.
const DEVICE_FILTER = Platform.select({ios: {physicalDevices: ['ultra-wide-angle', 'wide-angle']}, android: {}});

/** On iOS the native zoom 1 is the widest lens. On Android it is the main lens, and there are no switch factors. */
function getMainLensZoom(nativeDevice) {
  const [firstSwitchFactor] = nativeDevice.zoomLensSwitchFactors;
  const hasWiderLens = firstSwitchFactor && nativeDevice.physicalDevices.some(lens => lens.type === 'ultra-wide-angle');
  return hasWiderLens ? firstSwitchFactor : 1;
}

/**
 * Fills its parent with the live image. The functions of `ref` work between `onStarted` and `onStopped`.
 *
 * @param {object} props Also takes `isActive` and the session callbacks of vision-camera's `Camera`.
 * @param {CameraDevice} props.device
 */
function Preview({ref, device: {nativeDevice, mainLensZoom}, ...sessionProps}) {
  const cameraRef = useRef(null);
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});

  // Zoom and torch are not props, because a superseded request would then reach onError like a failed session.
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const {filePath} = await photoOutput.capturePhotoToFile({flashMode: 'off', enableShutterSound: false}, {});
      return convertPathToUri(filePath);
    },
    async focusOnPoint(point) {
      await cameraRef.current.focusTo(point);
    },
    async setZoom(zoom) {
      await cameraRef.current.controller.setZoom(zoom * mainLensZoom);
    },
    async setTorch(isOn) {
      await cameraRef.current.controller.setTorchMode(isOn ? 'on' : 'off');
    },
  }));

  return (
    <Camera
      ref={cameraRef}
      device={nativeDevice}
      outputs={[photoOutput]}
      implementationMode="compatible"
      style={StyleSheet.absoluteFill}
      {...sessionProps}
    />
  );
}

function hasPermission() {
  return VisionCamera.cameraPermissionStatus === 'authorized';
}

export const camera = {
  Preview,
  hasPermission,

  /** @returns {Promise<boolean>} Whether access is granted. */
  requestPermission: async () => hasPermission() || VisionCamera.requestCameraPermission(),

  /** @returns {Promise<CameraDevice | null>} The back camera, or null when there is none. */
  async findDevice() {
    const nativeDevice = getCameraDevice(await VisionCamera.createDeviceFactory(), 'back', DEVICE_FILTER);
    if (!nativeDevice) {
      return null;
    }
    const mainLensZoom = getMainLensZoom(nativeDevice);
    return {nativeDevice, mainLensZoom, hasTorch: nativeDevice.hasTorch, maxZoom: nativeDevice.maxZoom / mainLensZoom};
  },
};
