import {MODAL_SCREEN_OPTIONS} from '../components/screenOptions';
import {ClientDetailScreen} from './detail/ClientDetailScreen';
import {ClientFormScreen} from './form/ClientFormScreen';
import {ClientListScreen} from './list/ClientListScreen';
import {PatchTestFormScreen} from './patchTests/PatchTestFormScreen';
import {PatchTestsScreen} from './patchTests/PatchTestsScreen';

export const clientScreens = [
  {name: 'ClientList', component: ClientListScreen},
  {name: 'ClientForm', component: ClientFormScreen, options: MODAL_SCREEN_OPTIONS},
  {name: 'ClientDetail', component: ClientDetailScreen},
  {name: 'PatchTests', component: PatchTestsScreen},
  {name: 'PatchTestForm', component: PatchTestFormScreen, options: MODAL_SCREEN_OPTIONS},
];
