import {useEffect, useImperativeHandle} from 'react';
import {createEmitter} from '../../js/utilities/createEmitter';
import {createFakeCamera} from './photos/camera.fake';
import {createMemoryPhotoFiles, SAMPLE_PHOTO_BLOB} from './photos/memoryPhotoFiles.fake';
import {createFakePhotoLibrary} from './photos/photoLibrary.fake';
import {createFakePhotoTransfer} from './photos/photoTransfer.fake';

/** @typedef {{width?: number, height?: number, isCorrupt?: boolean}} FakeImage */

const DEFAULT_IMAGE = {width: 3024, height: 4032, isCorrupt: false};

/**
 * Photo adapters that run in plain Node.
 *
 * @param {{httpTransport: import('axios').AxiosAdapter | string}} options
 */
export function createMemoryPhotoAdapters({httpTransport}) {
  const photoFiles = createMemoryPhotoFiles();
  const {readBlob, createTemporaryFile} = photoFiles;
  const imagesByBlob = new WeakMap();
  const cameraSettings = {zoom: 1, isTorchOn: false, focusPoint: null};
  const interruptionEmitter = createEmitter();
  let selectedImages = [DEFAULT_IMAGE];

  function createImageFile(image) {
    const blob = new Blob([SAMPLE_PHOTO_BLOB]);
    imagesByBlob.set(blob, {...DEFAULT_IMAGE, ...image});
    return createTemporaryFile(blob);
  }

  function Preview({ref, onStarted, onInterruptionStarted}) {
    useEffect(() => interruptionEmitter.subscribe(onInterruptionStarted), [onInterruptionStarted]);
    useEffect(onStarted, [onStarted]);
    useImperativeHandle(ref, () => ({
      capturePhoto: async () => createImageFile(DEFAULT_IMAGE),
      focusOnPoint: async focusPoint => Object.assign(cameraSettings, {focusPoint}),
      setZoom: async zoom => Object.assign(cameraSettings, {zoom}),
      setTorch: async isTorchOn => Object.assign(cameraSettings, {isTorchOn}),
    }));
    return null;
  }

  async function convertToJpeg(sourceUri, {getTargetSize}) {
    const {isCorrupt, ...size} = imagesByBlob.get(await readBlob(sourceUri)) ?? DEFAULT_IMAGE;
    if (isCorrupt) {
      throw new Error(`Image ${sourceUri} cannot be decoded.`);
    }
    return {uri: createTemporaryFile(SAMPLE_PHOTO_BLOB), ...getTargetSize(size)};
  }

  return {
    camera: {...createFakeCamera(Preview), settings: cameraSettings, interruptSession: interruptionEmitter.emit},
    imageConverter: {convertToJpeg},
    photoFiles,
    photoLibrary: {
      ...createFakePhotoLibrary(async () => selectedImages.map(createImageFile)),

      /** @param {FakeImage[]} images What the picker returns. Like some Android pickers, it ignores `maxCount`. */
      setSelection(images) {
        selectedImages = images;
      },
    },
    photoTransfer: createFakePhotoTransfer({httpTransport, readBlob, createTemporaryFile}),
  };
}
