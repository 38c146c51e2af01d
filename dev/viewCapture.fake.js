/** @param {(view: object) => Promise<string>} [renderImage] Resolves with the URI of an image of `view`. */
export function createFakeViewCapture(renderImage = async () => 'file:///cache/capture.png') {
  const fileUris = new Set();
  return {
    async captureView(view) {
      const uri = await renderImage(view);
      fileUris.add(uri);
      return uri;
    },
    async deleteFile(uri) {
      fileUris.delete(uri);
    },
    listFileUris: () => [...fileUris],
  };
}
