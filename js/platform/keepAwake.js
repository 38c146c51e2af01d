import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

/** The screen stays on while at least one tag is active. Both functions take the tag. */
export const keepAwake = {activateTag: activateKeepAwakeAsync, deactivateTag: deactivateKeepAwake};
