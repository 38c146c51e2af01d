import {appState} from './appState';
import {backButton} from './backButton';
import {clipboard} from './clipboard';
import {createConnectivity} from './connectivity';
import {datePicker} from './datePicker';
import {deviceAuthentication} from './deviceAuthentication';
import {deviceInfo} from './deviceInfo';
import {documentPicker} from './documentPicker';
import {haptics} from './haptics';
import {keepAwake} from './keepAwake';
import {linking} from './linking';
import {createLogger} from './logger';
import {createWebSocket, httpTransport} from './network';
import {pdfPrinter} from './pdfPrinter';
import {photoAdapters} from './photoAdapters';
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
    ...photoAdapters,
    appState,
    backButton,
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
    keepAwake,
    linking,
    listDatabaseNames,
    logger: createLogger(createStorage('errorLog')),
    pdfPrinter,
    recentsPrivacy,
    share,
    splashScreen,
    statusBar,
    tokenStorage,
    viewCapture,
  };
}
