import {Buffer} from 'buffer';

/**
 * @param {string} name
 * @param {string | Uint8Array} content A string is encoded as UTF-8.
 */
export function createFakeFile(name, content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return {name, size: bytes.length, readBytes: async () => bytes};
}

/** A picker that is cancelled until `setPickedFile` is called. */
export function createFakeDocumentPicker() {
  let pickedFile = null;
  return {
    pickFile: async () => pickedFile,
    setPickedFile(file) {
      pickedFile = file;
    },
  };
}
