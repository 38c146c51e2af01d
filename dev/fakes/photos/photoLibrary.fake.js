/** @param {(maxCount: number) => Promise<string[]>} pickPhotos */
export function createFakePhotoLibrary(pickPhotos) {
  let hasSavePermission = true;
  const savedUris = [];

  return {
    pickPhotos,
    requestSavePermission: async () => hasSavePermission,

    async savePhoto(uri) {
      savedUris.push(uri);
    },

    savedUris,

    setSavePermission(isGranted) {
      hasSavePermission = isGranted;
    },
  };
}
