// The entry point of debug builds: the real adapters, with fakes for sign-in and billing.
import '../js/platform/expoEnvironment';
import {API_URL} from '@env';
import {AppRegistry, Image} from 'react-native';
import {name as appName} from '../app.json';
import {App} from '../js/App';
import {createDeviceAdapters} from '../js/platform/deviceAdapters';
import {createFakeGoogleSignIn} from './fakes/googleSignIn.fake';
import {createSandboxBilling} from './fakes/sandboxBilling';
import {SAMPLE_PHOTO_ASSETS} from './seed/samplePhotoAssets';

const DEFAULT_API_URL = 'http://localhost:8080';

async function loadSamplePhoto(photoIndex) {
  return {uri: Image.resolveAssetSource(SAMPLE_PHOTO_ASSETS[photoIndex]).uri, type: 'image/jpeg', name: 'photo.jpg'};
}

const config = {apiUrl: API_URL ?? DEFAULT_API_URL};
const deviceAdapters = createDeviceAdapters(config);
const {googleSignIn, SignInSheet} = createFakeGoogleSignIn({...config, loadSamplePhoto});
const {billing, SandboxSheet} = createSandboxBilling(deviceAdapters);
const platform = {...deviceAdapters, billing, googleSignIn};

function Root() {
  return (
    <App platform={platform} config={config}>
      <SignInSheet />
      <SandboxSheet />
    </App>
  );
}

AppRegistry.registerComponent(appName, () => Root);
