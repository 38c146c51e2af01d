import {createLogger} from '../js/platform/logger';
import {createWebSocket, httpTransport} from '../js/platform/network';
import {browserAdapters} from './fakes/browserAdapters.fake';
import {createBrowserDeviceAuthentication} from './fakes/browserDeviceAuthentication.fake';
import {browserDocumentPicker} from './fakes/browserDocumentPicker.fake';
import {createBrowserPhotoAdapters} from './fakes/browserPhotoAdapters.fake';
import {browserRenderAdapters} from './fakes/browserRenderAdapters.fake';
import {createFakeGoogleSignIn} from './fakes/googleSignIn.fake';
import {readBlob} from './fakes/photos/browserPhotoFiles.fake';
import {createSandboxBilling} from './fakes/sandboxBilling';
import {SAMPLE_PHOTO_ASSETS} from './seed/samplePhotoAssets';
import {createFakeSystemAdapters} from './fakes/systemAdapters.fake';

function loadSamplePhoto(photoIndex) {
  return readBlob(SAMPLE_PHOTO_ASSETS[photoIndex]);
}

/**
 * Builds the adapters of the browser preview. `FakeDialogs` renders the sheets that replace the phone's dialogs.
 *
 * @param {{apiUrl: string}} config
 */
export function createPreviewPlatform({apiUrl}) {
  const {googleSignIn, SignInSheet} = createFakeGoogleSignIn({apiUrl, loadSamplePhoto});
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
    logger: createLogger(browserAdapters.createStorage('errorLog')),
  };

  function FakeDialogs() {
    return (
      <>
        <SignInSheet />
        <SandboxSheet />
        <AuthenticationSheet />
      </>
    );
  }

  return {platform, FakeDialogs};
}
