import {getCameraDevice} from 'react-native-vision-camera';
import {camera} from '../camera';

jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  getCameraDevice: jest.fn(),
  VisionCamera: {createDeviceFactory: jest.fn()},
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
