export function createPhotoCache() {
  return {start() {}, stop() {}};
}
