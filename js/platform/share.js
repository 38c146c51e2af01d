import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

const {fs} = BlobUtil;
const SHARE_DIRECTORY = `${fs.dirs.CacheDir}/share`;

async function deleteSharedFiles() {
  if (await fs.exists(SHARE_DIRECTORY)) {
    await fs.unlink(SHARE_DIRECTORY);
  }
}

/**
 * Opens the share sheet on a copy in the cache, the only directory that react-native-share exposes on Android.
 * The copy stays until the next share or sign-out, because the receiving app may read it after the sheet closes.
 *
 * @param {{uri: string, mimeType: string, fileName: string}} file `uri` is a `file://` URI.
 */
async function shareFile({uri, mimeType, fileName}) {
  await deleteSharedFiles();
  await fs.mkdir(SHARE_DIRECTORY);
  await fs.cp(decodeURIComponent(uri.replace('file://', '')), `${SHARE_DIRECTORY}/${fileName}`);
  await Share.open({
    url: `file://${SHARE_DIRECTORY}/${encodeURIComponent(fileName)}`,
    type: mimeType,
    failOnCancel: false,
  });
}

export const share = {shareFile, deleteSharedFiles};
