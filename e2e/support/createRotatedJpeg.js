const JPEG_START_BYTE_COUNT = 2;

const EXIF_SEGMENT = Buffer.from(
  [
    'ffe10040457869660000', // APP1, its length, "Exif"
    '4d4d002a00000008', // Big-endian TIFF header
    '0002', // Two entries:
    '011200030000000100060000', // orientation 6
    '88250004000000010000002600000000', // and the offset of the GPS directory
    '000100010002000000024e00000000000000', // GPS directory: latitude north
  ].join(''),
  'hex',
);

/** @returns {Promise<Buffer>} A 4032 × 3024 JPEG with EXIF orientation 6 and a GPS tag, as a phone saves it. */
export async function createRotatedJpeg(page) {
  const dataUrl = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), {width: 4032, height: 3024}).toDataURL('image/jpeg'),
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  return Buffer.concat([jpeg.subarray(0, JPEG_START_BYTE_COUNT), EXIF_SEGMENT, jpeg.subarray(JPEG_START_BYTE_COUNT)]);
}
