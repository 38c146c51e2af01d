import ReactNativeBlobUtil from 'react-native-blob-util';

const FILE_SCHEME = 'file://';

// Expo modules and Image take URIs, while blob-util and vision-camera use plain paths.
export function convertPathToUri(path) {
  return FILE_SCHEME + encodeURI(path);
}

export function convertUriToPath(uri) {
  return decodeURI(uri.replace(FILE_SCHEME, ''));
}

/** Deletes a file or a directory tree. On Android, `unlink` rejects a missing path. */
export async function deletePathIfPresent(path) {
  if (await ReactNativeBlobUtil.fs.exists(path)) {
    await ReactNativeBlobUtil.fs.unlink(path);
  }
}
