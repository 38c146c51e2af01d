// Expo's own Babel preset would inline these. An entry point imports this file before any Expo module.
import {Platform} from 'react-native';

process.env.EXPO_OS = Platform.OS;
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Expo replaces TextDecoder when it loads, so it loads before the importer installs its own.
require('expo');
