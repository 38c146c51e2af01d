import {MODAL_SCREEN_OPTIONS} from '../components/screenOptions';
import {CameraScreen} from './camera/CameraScreen';
import {PhotoCompareScreen} from './compare/PhotoCompareScreen';
import {PhotoViewerScreen} from './viewer/PhotoViewerScreen';

export const photoScreens = [
  {name: 'Camera', component: CameraScreen, options: MODAL_SCREEN_OPTIONS},
  {name: 'PhotoViewer', component: PhotoViewerScreen, options: MODAL_SCREEN_OPTIONS},
  {name: 'PhotoCompare', component: PhotoCompareScreen, options: MODAL_SCREEN_OPTIONS},
];
