import {PaywallScreen} from '../billing/PaywallScreen';
import {ClientImportScreen} from '../clientImport/ClientImportScreen';
import {ConsultationScreen} from '../clients/consultation/ConsultationScreen';
import {ClientDetailScreen} from '../clients/detail/ClientDetailScreen';
import {ClientFormScreen} from '../clients/form/ClientFormScreen';
import {ClientListScreen} from '../clients/list/ClientListScreen';
import {MergeClientsScreen} from '../clients/merge/MergeClientsScreen';
import {PatchTestFormScreen} from '../clients/patchTests/PatchTestFormScreen';
import {PatchTestsScreen} from '../clients/patchTests/PatchTestsScreen';
import {ReactionFormScreen} from '../clients/reactions/ReactionFormScreen';
import {MapEditorScreen} from '../lashMap/editor/MapEditorScreen';
import {CameraScreen} from '../photos/camera/CameraScreen';
import {PhotoCompareScreen} from '../photos/compare/PhotoCompareScreen';
import {GalleryScreen} from '../photos/gallery/GalleryScreen';
import {GalleryViewerScreen} from '../photos/gallery/GalleryViewerScreen';
import {PhotoViewerScreen} from '../photos/viewer/PhotoViewerScreen';
import {RecordSearchScreen} from '../recordSearch/RecordSearchScreen';
import {SetDetailScreen} from '../sets/detail/SetDetailScreen';
import {SetEditorScreen} from '../sets/editor/SetEditorScreen';
import {ImportExportScreen} from '../settings/ImportExportScreen';
import {SettingsScreen} from '../settings/SettingsScreen';
import {SyncStatusScreen} from '../settings/SyncStatusScreen';

/** Stack options of a screen that slides up and has a Close button. */
const MODAL_OPTIONS = {animation: 'slide_from_bottom', gestureEnabled: false};

/** Every screen of a signed-in account. A screen reaches another by its `name`. */
export const ROUTES = [
  {name: 'ClientList', component: ClientListScreen},
  {name: 'ClientForm', component: ClientFormScreen, options: MODAL_OPTIONS},
  // A search result can put a second client above the first, and `popTo` must not take one page for the other.
  {name: 'ClientDetail', component: ClientDetailScreen, getId: ({params}) => params.clientId},
  {name: 'Consultation', component: ConsultationScreen, options: MODAL_OPTIONS},
  {name: 'MergeClients', component: MergeClientsScreen, options: MODAL_OPTIONS},
  {name: 'PatchTests', component: PatchTestsScreen},
  {name: 'PatchTestForm', component: PatchTestFormScreen, options: MODAL_OPTIONS},
  {name: 'ReactionForm', component: ReactionFormScreen, options: MODAL_OPTIONS},
  {name: 'SetDetail', component: SetDetailScreen},
  {name: 'SetEditor', component: SetEditorScreen, options: MODAL_OPTIONS},
  {name: 'MapEditor', component: MapEditorScreen, options: MODAL_OPTIONS},
  {name: 'Camera', component: CameraScreen, options: MODAL_OPTIONS},
  {name: 'PhotoViewer', component: PhotoViewerScreen, options: MODAL_OPTIONS},
  {name: 'PhotoCompare', component: PhotoCompareScreen, options: MODAL_OPTIONS},
  {name: 'Gallery', component: GalleryScreen},
  {name: 'GalleryViewer', component: GalleryViewerScreen, options: MODAL_OPTIONS},
  {name: 'RecordSearch', component: RecordSearchScreen},
  {name: 'Paywall', component: PaywallScreen, options: MODAL_OPTIONS},
  {name: 'Settings', component: SettingsScreen},
  {name: 'SyncStatus', component: SyncStatusScreen},
  {name: 'ImportExport', component: ImportExportScreen},
  {name: 'ClientImport', component: ClientImportScreen},
];
