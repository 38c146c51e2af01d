import axios from 'axios';

/**
 * @param {object} options
 * @param {import('axios').AxiosAdapter | string} options.httpTransport
 * @param {(uri: string) => Promise<Blob>} options.readBlob
 * @param {(blob: Blob) => string} options.createTemporaryFile Returns the new file's URI.
 */
export function createFakePhotoTransfer({httpTransport, readBlob, createTemporaryFile}) {
  const httpClient = axios.create({adapter: httpTransport, validateStatus: () => true});

  return {
    async uploadFile({url, headers, fields, fileUri, signal, onProgress}) {
      const form = new FormData();
      Object.entries(fields).forEach(([name, value]) => form.append(name, value));
      form.append('file', await readBlob(fileUri), 'photo.jpg');
      const options = {headers, signal, responseType: 'text', onUploadProgress: onProgress};
      const response = await httpClient.post(url, form, options);
      return {status: response.status, headers: response.headers, body: response.data};
    },

    async downloadFile({url, headers, signal, onProgress}) {
      const options = {headers, signal, responseType: 'arraybuffer', onDownloadProgress: onProgress};
      const {status, data} = await httpClient.get(url, options);
      return {status, temporaryUri: createTemporaryFile(new Blob([data], {type: 'image/jpeg'}))};
    },
  };
}
