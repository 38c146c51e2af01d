import {MODAL_SCREEN_OPTIONS} from '../components/screenOptions';
import {MapEditorScreen} from './editor/MapEditorScreen';

export const lashMapScreens = [{name: 'MapEditor', component: MapEditorScreen, options: MODAL_SCREEN_OPTIONS}];
