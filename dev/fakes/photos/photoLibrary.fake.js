/** @param {(maxCount: number) => Promise<string[]>} pickPhotos */
export function createFakePhotoLibrary(pickPhotos) {
  let hasPickPermission = true;
  let hasSavePermission = true;
  const savedUris = [];

  return {
    async pickPhotos(maxCount) {
      if (!hasPickPermission) {
        throw Object.assign(new Error('Access to the photo library is denied.'), {code: 'permission_denied'});
      }
      return pickPhotos(maxCount);
    },

    requestSavePermission: async () => hasSavePermission,

    async savePhoto(uri) {
      savedUris.push(uri);
    },

    savedUris,

    setPickPermission(isGranted) {
      hasPickPermission = isGranted;
    },

    setSavePermission(isGranted) {
      hasSavePermission = isGranted;
    },
  };
}
