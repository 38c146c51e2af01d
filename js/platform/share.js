import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {convertPathToUri, convertUriToPath, deletePathIfPresent} from './filePaths';

const {fs} = ReactNativeBlobUtil;
const SHARE_DIRECTORY = `${fs.dirs.CacheDir}/share`;

function deleteSharedFiles() {
  return deletePathIfPresent(SHARE_DIRECTORY);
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
  await fs.cp(convertUriToPath(uri), `${SHARE_DIRECTORY}/${fileName}`);
  const url = `${convertPathToUri(SHARE_DIRECTORY)}/${encodeURIComponent(fileName)}`;
  await Share.open({url, type: mimeType, failOnCancel: false});
}

async function shareText(message) {
  await Share.open({message, failOnCancel: false});
}

export const share = {shareFile, shareText, deleteSharedFiles};
