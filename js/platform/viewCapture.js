import {captureRef} from 'react-native-view-shot';
import {convertPathToUri, convertUriToPath, deletePathIfPresent} from './filePaths';

export const viewCapture = {
  /**
   * @param {import('react-native').View} view Must set `collapsable={false}`.
   * @param {'png' | 'jpg'} [format]
   * @returns {Promise<string>} The `file://` URI of a temporary image.
   */
  async captureView(view, format = 'png') {
    // view-shot resolves with a URI on Android and with a plain path on iOS.
    const uriOrPath = await captureRef(view, {format, result: 'tmpfile'});
    return convertPathToUri(convertUriToPath(uriOrPath));
  },

  deleteFile: uri => deletePathIfPresent(convertUriToPath(uri)),
};
