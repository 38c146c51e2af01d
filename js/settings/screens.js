import {ImportExportScreen} from './ImportExportScreen';
import {SettingsScreen} from './SettingsScreen';
import {SyncStatusScreen} from './SyncStatusScreen';

export const settingsScreens = [
  {name: 'Settings', component: SettingsScreen},
  {name: 'SyncStatus', component: SyncStatusScreen},
  {name: 'ImportExport', component: ImportExportScreen},
];
