const {assertReleaseSettings} = require('../releaseSettings');

const VALID_SETTINGS = {
  API_URL: 'https://api.example.com',
  GOOGLE_WEB_CLIENT_ID: '1234-web.apps.googleusercontent.com',
  GOOGLE_IOS_CLIENT_ID: '1234-ios.apps.googleusercontent.com',
};

test('accepts complete settings', () => {
  expect(() => assertReleaseSettings(VALID_SETTINGS)).not.toThrow();
});

test('names every missing setting', () => {
  expect(() => assertReleaseSettings({})).toThrow(/API_URL.*GOOGLE_WEB_CLIENT_ID.*GOOGLE_IOS_CLIENT_ID.*not set/s);
});

test.each([
  ['API_URL', 'http://localhost:8080'],
  ['API_URL', 'https://api.example.com/'],
  ['GOOGLE_IOS_CLIENT_ID', 'com.googleusercontent.apps.1234-ios'],
])('rejects %s=%s', (name, value) => {
  expect(() => assertReleaseSettings({...VALID_SETTINGS, [name]: value})).toThrow(`${name} must be`);
});
