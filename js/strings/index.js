import {allergies} from './allergies';
import {appLock} from './appLock';
import {auth} from './auth';
import {billing} from './billing';
import {clientImport} from './clientImport';
import {clientRecord} from './clientRecord';
import {clients} from './clients';
import {common} from './common';
import {dates} from './dates';
import {lashMap} from './lashMap';
import {merge} from './merge';
import {photos} from './photos';
import {recordSearch} from './recordSearch';
import {setDetail} from './setDetail';
import {sets} from './sets';
import {settings} from './settings';
import {syncStatus} from './syncStatus';

/** All text that the user sees, by feature. */
export const strings = {
  allergies,
  appLock,
  auth,
  billing,
  clientImport,
  clientRecord,
  clients,
  common,
  dates,
  lashMap,
  merge,
  photos,
  recordSearch,
  setDetail,
  sets,
  settings,
  syncStatus,
};
