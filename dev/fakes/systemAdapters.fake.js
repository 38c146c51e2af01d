import {createFakeAppState} from './appState.fake';
import {createFakeBackButton} from './backButton.fake';
import {createFakeConnectivity} from './connectivity.fake';
import {fakeDatePicker} from './datePicker.fake';
import {createFakeKeepAwake} from './keepAwake.fake';
import {createFakeStatusBar} from './statusBar.fake';

/** The fakes that the browser preview and Jest share. */
export function createFakeSystemAdapters() {
  return {
    appState: createFakeAppState(),
    backButton: createFakeBackButton(),
    connectivity: createFakeConnectivity(),
    datePicker: fakeDatePicker,
    deviceInfo: {getVersion: () => '1.0.0', getBuildNumber: () => '1'},
    haptics: {triggerSelection() {}, triggerSuccess() {}},
    keepAwake: createFakeKeepAwake(),
    recentsPrivacy: {async setContentHidden() {}},
    splashScreen: {async hide() {}},
    statusBar: createFakeStatusBar(),
  };
}
