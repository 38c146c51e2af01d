import {createBrowserPhotoFiles, readBlob} from './photos/browserPhotoFiles.fake';
import {createFakeCamera} from './photos/camera.fake';
import {createFakePhotoLibrary} from './photos/photoLibrary.fake';
import {createFakePhotoTransfer} from './photos/photoTransfer.fake';
import {SampleCameraPreview} from './photos/SampleCameraPreview';

function createTemporaryFile(blob) {
  return URL.createObjectURL(blob);
}

function pickPhotos(maxCount) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, {type: 'file', accept: 'image/*', multiple: maxCount > 1});
    input.addEventListener('change', () => resolve(Array.from(input.files, createTemporaryFile)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function convertToJpeg(sourceUri, {quality, getTargetSize}) {
  const bitmap = await createImageBitmap(await readBlob(sourceUri));
  const {width, height} = getTargetSize({width: bitmap.width, height: bitmap.height});
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return {uri: createTemporaryFile(await canvas.convertToBlob({type: 'image/jpeg', quality})), width, height};
}

/** Photo adapters for the browser preview. */
export function createBrowserPhotoAdapters() {
  return {
    camera: createFakeCamera(SampleCameraPreview),
    imageConverter: {convertToJpeg},
    photoFiles: createBrowserPhotoFiles(),
    photoLibrary: createFakePhotoLibrary(pickPhotos),
    photoTransfer: createFakePhotoTransfer({httpTransport: 'xhr', readBlob, createTemporaryFile}),
  };
}
