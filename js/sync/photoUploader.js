export function createPhotoUploader() {
  return {start() {}, stop() {}};
}
