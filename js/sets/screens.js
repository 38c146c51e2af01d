import {MODAL_SCREEN_OPTIONS} from '../components/screenOptions';
import {SetEditorScreen} from './editor/SetEditorScreen';

export const setScreens = [{name: 'SetEditor', component: SetEditorScreen, options: MODAL_SCREEN_OPTIONS}];
