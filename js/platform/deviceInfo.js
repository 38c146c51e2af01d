import DeviceInfo from 'react-native-device-info';

export const deviceInfo = {
  getVersion: () => DeviceInfo.getVersion(),
  getBuildNumber: () => DeviceInfo.getBuildNumber(),
};
