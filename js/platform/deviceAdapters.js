import {appState} from './appState';
import {backButton} from './backButton';
import {camera} from './camera';
import {clipboard} from './clipboard';
import {createConnectivity} from './connectivity';
import {datePicker} from './datePicker';
import {deviceAuthentication} from './deviceAuthentication';
import {deviceInfo} from './deviceInfo';
import {documentPicker} from './documentPicker';
import {haptics} from './haptics';
import {imageConverter} from './imageConverter';
import {keepAwake} from './keepAwake';
import {linking} from './linking';
import {createLogger} from './logger';
import {createWebSocket, httpTransport} from './network';
import {pdfPrinter} from './pdfPrinter';
import {photoFiles} from './photoFiles';
import {photoLibrary} from './photoLibrary';
import {photoTransfer} from './photoTransfer';
import {recentsPrivacy} from './recentsPrivacy';
import {share} from './share';
import {splashScreen} from './splashScreen';
import {statusBar} from './statusBar';
import {createStorage, listDatabaseNames} from './storage';
import {tokenStorage} from './tokenStorage';
import {viewCapture} from './viewCapture';

/**
 * Builds every adapter except `googleSignIn` and `billing`, which differ between debug and release builds.
 *
 * @param {{apiUrl: string}} config
 */
export function createDeviceAdapters({apiUrl}) {
  return {
    appState,
    backButton,
    camera,
    clipboard,
    connectivity: createConnectivity(apiUrl),
    createStorage,
    createWebSocket,
    datePicker,
    deviceAuthentication,
    deviceInfo,
    documentPicker,
    haptics,
    httpTransport,
    imageConverter,
    keepAwake,
    linking,
    listDatabaseNames,
    logger: createLogger(createStorage('errorLog')),
    pdfPrinter,
    photoFiles,
    photoLibrary,
    photoTransfer,
    recentsPrivacy,
    share,
    splashScreen,
    statusBar,
    tokenStorage,
    viewCapture,
  };
}
