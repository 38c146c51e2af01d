// The entry point of release builds.
import './js/platform/expoEnvironment';
import {API_URL, GOOGLE_IOS_CLIENT_ID, GOOGLE_WEB_CLIENT_ID} from '@env';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './js/App';
import {billing} from './js/platform/billing';
import {createDeviceAdapters} from './js/platform/deviceAdapters';
import {createGoogleSignIn} from './js/platform/googleSignIn';
import {logUnhandledErrors} from './js/platform/logUnhandledErrors';

const config = {apiUrl: API_URL};
const googleSignIn = createGoogleSignIn({webClientId: GOOGLE_WEB_CLIENT_ID, iosClientId: GOOGLE_IOS_CLIENT_ID});
const platform = {...createDeviceAdapters(config), billing, googleSignIn};

logUnhandledErrors(platform.logger);

function Root() {
  return <App platform={platform} config={config} />;
}

AppRegistry.registerComponent(appName, () => Root);
