import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

/** @typedef {{width: number, height: number}} Size */

export const imageConverter = {
  /**
   * Writes an upright JPEG without metadata to a temporary file.
   *
   * @param {string} sourceUri
   * @param {{quality: number, getTargetSize: (uprightSize: Size) => Size}} options
   * @returns {Promise<Size & {uri: string}>}
   */
  async convertToJpeg(sourceUri, {quality, getTargetSize}) {
    const context = ImageManipulator.manipulate(sourceUri);
    let sourceImage;
    let resizedImage;
    try {
      sourceImage = await context.renderAsync();
      const targetSize = getTargetSize({width: sourceImage.width, height: sourceImage.height});
      resizedImage = await context.resize(targetSize).renderAsync();
      return await resizedImage.saveAsync({format: SaveFormat.JPEG, compress: quality});
    } finally {
      // A decoded photo holds tens of megabytes of native memory until it is released.
      sourceImage?.release();
      resizedImage?.release();
      context.release();
    }
  },
};
