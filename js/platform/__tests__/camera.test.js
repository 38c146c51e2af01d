import {render} from '@testing-library/react-native';
import {createRef} from 'react';
import {getCameraDevice, usePhotoOutput, VisionCamera} from 'react-native-vision-camera';
import {camera} from '../camera';

jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  getCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
  VisionCamera: {createDeviceFactory: jest.fn(), requestCameraPermission: jest.fn()},
}));

test.each([
  {lensTypes: ['ultra-wide-angle', 'wide-angle'], zoomLensSwitchFactors: [2], expectedMaxZoom: 8},
  {lensTypes: ['wide-angle', 'telephoto'], zoomLensSwitchFactors: [2], expectedMaxZoom: 16},
  {lensTypes: ['ultra-wide-angle', 'wide-angle'], zoomLensSwitchFactors: [], expectedMaxZoom: 16},
])(
  'zoom is relative to the main lens of $lensTypes with switch factors $zoomLensSwitchFactors',
  async ({lensTypes, zoomLensSwitchFactors, expectedMaxZoom}) => {
    const physicalDevices = lensTypes.map(type => ({type}));
    getCameraDevice.mockReturnValue({maxZoom: 16, physicalDevices, zoomLensSwitchFactors});
    expect((await camera.findDevice()).maxZoom).toBe(expectedMaxZoom);
  },
);

test('findDevice returns null without a back camera', async () => {
  getCameraDevice.mockReturnValue(undefined);
  expect(await camera.findDevice()).toBeNull();
});

test.each([true, false])('requestPermission returns the answer %s of the system prompt', async isGranted => {
  VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);

  expect(await camera.requestPermission()).toBe(isGranted);
});

function capturePhotoWith(capturePhotoToFile) {
  usePhotoOutput.mockReturnValue({capturePhotoToFile});
  const previewRef = createRef();
  render(<camera.Preview ref={previewRef} device={{nativeDevice: {}, mainLensZoom: 1}} />);
  return previewRef.current.capturePhoto();
}

test('capturePhoto returns the URI of the file', async () => {
  expect(await capturePhotoWith(async () => ({filePath: '/tmp/photo 1.jpg'}))).toBe('file:///tmp/photo%201.jpg');
});

test('capturePhoto rejects when the capture fails', async () => {
  const capturePhotoToFile = jest.fn().mockRejectedValue(new Error('Camera is closed'));

  await expect(capturePhotoWith(capturePhotoToFile)).rejects.toThrow('Camera is closed');
});
