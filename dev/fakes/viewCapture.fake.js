/** @param {(view: object) => Promise<string>} [captureView] Resolves with the URI of an image of `view`. */
export function createFakeViewCapture(captureView = async () => 'file:///cache/capture.png') {
  return {captureView, async deleteFile() {}};
}
