import NetInfo from '@react-native-community/netinfo';
import {createConnectivity} from '../connectivity';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

function listReportedValues(netInfoStates) {
  const reportedValues = [];
  createConnectivity('https://api.example.com').subscribe(isOnline => reportedValues.push(isOnline));
  const [netInfoListener] = NetInfo.addEventListener.mock.lastCall;
  netInfoStates.forEach(state => netInfoListener(state));
  return reportedValues;
}

test('reachability is probed on the app’s own server', () => {
  createConnectivity('https://api.example.com');

  expect(NetInfo.configure).toHaveBeenCalledWith({reachabilityUrl: 'https://api.example.com/healthz'});
});

test('an unknown state is not reported as offline', () => {
  expect(listReportedValues([{isConnected: null, isInternetReachable: null}])).toEqual([]);
});

test('only changes are reported', () => {
  const reportedValues = listReportedValues([
    {isConnected: false, isInternetReachable: false},
    {isConnected: true, isInternetReachable: false},
    {isConnected: true, isInternetReachable: true},
  ]);

  expect(reportedValues).toEqual([false, true]);
});
