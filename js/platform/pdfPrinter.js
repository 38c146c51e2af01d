import {printToFileAsync} from 'expo-print';
import {Platform} from 'react-native';
import {convertUriToPath, deletePathIfPresent} from './filePaths';

export const pdfPrinter = {
  /** Where a printed document finds the app's fonts. On iOS its base URL is the app bundle. */
  fontDirectoryUrl: Platform.select({android: 'file:///android_asset/fonts/', ios: './'}),

  /**
   * @param {string} html
   * @param {{width: number, height: number, margin: number}} pageLayout In points. iOS applies `margin`, and Android
   *   applies the `@page` rule of `html`.
   * @returns {Promise<string>} The `file://` URI of a temporary PDF file.
   */
  async printToFile(html, {width, height, margin}) {
    const margins = {top: margin, right: margin, bottom: margin, left: margin};
    // Without textZoom, Android scales the text by the system's font size.
    const {uri} = await printToFileAsync({html, width, height, margins, textZoom: 100});
    return uri;
  },

  deleteFile: uri => deletePathIfPresent(convertUriToPath(uri)),
};
