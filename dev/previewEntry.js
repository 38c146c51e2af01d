// The entry point of the browser preview: a fake for every native adapter.
import {AppRegistry} from 'react-native';
import {App} from '../js/App';
import {createWebSocket, httpTransport} from '../js/platform/network';
import {browserAdapters} from './browserAdapters.fake';
import {createBrowserDeviceAuthentication} from './browserDeviceAuthentication.fake';
import {browserDocumentPicker} from './browserDocumentPicker.fake';
import {createBrowserPhotoAdapters} from './browserPhotoAdapters.fake';
import {browserRenderAdapters} from './browserRenderAdapters.fake';
import {forwardBrowserEvents} from './forwardBrowserEvents';
import {createFakeGoogleSignIn} from './googleSignIn.fake';
import {loadPreviewFonts} from './loadPreviewFonts';
import {createSandboxBilling} from './sandboxBilling';
import {SAMPLE_PHOTO_ASSETS} from './seed/samplePhotoAssets';
import {createFakeSystemAdapters} from './systemAdapters.fake';

async function loadSamplePhoto(photoIndex) {
  const response = await fetch(SAMPLE_PHOTO_ASSETS[photoIndex]);
  return response.blob();
}

const config = {apiUrl: `${location.origin}/api`};
const {googleSignIn, SignInSheet} = createFakeGoogleSignIn({...config, loadSamplePhoto});
const {billing, SandboxSheet} = createSandboxBilling(browserAdapters);
const {deviceAuthentication, AuthenticationSheet} = createBrowserDeviceAuthentication();
const platform = {
  ...createFakeSystemAdapters(),
  ...browserAdapters,
  ...browserRenderAdapters,
  ...createBrowserPhotoAdapters(),
  billing,
  createWebSocket,
  deviceAuthentication,
  documentPicker: browserDocumentPicker,
  googleSignIn,
  httpTransport,
};

function Root() {
  return (
    <App platform={platform} config={config}>
      <SignInSheet />
      <SandboxSheet />
      <AuthenticationSheet />
    </App>
  );
}

// End-to-end tests, and developers at the console, control the fakes through this global.
window.platform = platform;

forwardBrowserEvents(platform);
AppRegistry.registerComponent('Preview', () => Root);
loadPreviewFonts().then(() => AppRegistry.runApplication('Preview', {rootTag: document.getElementById('root')}));
