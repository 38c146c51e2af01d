import {camera} from './camera';
import {imageConverter} from './imageConverter';
import {photoFiles} from './photoFiles';
import {photoLibrary} from './photoLibrary';
import {photoTransfer} from './photoTransfer';

export const photoAdapters = {camera, imageConverter, photoFiles, photoLibrary, photoTransfer};
