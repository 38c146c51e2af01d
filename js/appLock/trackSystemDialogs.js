/** The adapter functions that show a system dialog until their promise settles. */
const DIALOG_FUNCTION_NAMES = {
  billing: ['purchase', 'restore', 'manage'],
  camera: ['requestPermission'],
  deviceAuthentication: ['authenticateUser'],
  documentPicker: ['pickFile'],
  photoLibrary: ['pickPhotos'],
};

/**
 * @param {import('../Types').Platform} platform
 * @returns {import('../Types').Platform & {isSystemDialogOpen: () => boolean}}
 */
export function trackSystemDialogs(platform) {
  let openDialogCount = 0;

  async function trackDialog(showDialog) {
    openDialogCount += 1;
    try {
      return await showDialog();
    } finally {
      openDialogCount -= 1;
    }
  }

  const trackedPlatform = {...platform, isSystemDialogOpen: () => openDialogCount > 0};
  for (const [adapterName, functionNames] of Object.entries(DIALOG_FUNCTION_NAMES)) {
    const adapter = platform[adapterName];
    const trackedEntries = functionNames.map(name => [name, (...args) => trackDialog(() => adapter[name](...args))]);
    trackedPlatform[adapterName] = {...adapter, ...Object.fromEntries(trackedEntries)};
  }
  return trackedPlatform;
}
