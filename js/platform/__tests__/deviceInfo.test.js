import {deviceInfo} from '../deviceInfo';

jest.mock('react-native-device-info', () => ({getVersion: () => '1.2.0', getBuildNumber: () => '34'}));

test('reports the version and the build number of the installed app', () => {
  expect([deviceInfo.getVersion(), deviceInfo.getBuildNumber()]).toEqual(['1.2.0', '34']);
});
