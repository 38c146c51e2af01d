import {ClientImportScreen} from './ClientImportScreen';

export const clientImportScreens = [{name: 'ClientImport', component: ClientImportScreen}];
