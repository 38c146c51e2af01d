import {getPhotoFileName} from '../domain/photoFileNames';

const STALL_TIMEOUT_MS = 15000;

function createTransferError(message, properties) {
  return Object.assign(new Error(message), properties);
}

/** A proxy's response can have any body, so a body that is not JSON gives undefined. */
function parseBody(body) {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

/** Runs `transferFile`, and aborts it after `STALL_TIMEOUT_MS` without progress. */
async function runTransfer(transferFile, request, sessionToken) {
  const controller = new AbortController();
  let stallTimer;

  function restartStallTimer() {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  }

  restartStallTimer();
  try {
    const headers = {Authorization: `Bearer ${sessionToken}`};
    return await transferFile({...request, headers, signal: controller.signal, onProgress: restartStallTimer});
  } catch (cause) {
    const code = controller.signal.aborted ? 'timeout' : 'network_error';
    throw createTransferError(`No response from ${request.url}.`, {code, cause});
  } finally {
    clearTimeout(stallTimer);
  }
}

/** The photo routes. They go through the file adapters, so that image bytes never enter JavaScript. */
export function createPhotoRequests({accountId, api, platform, config}) {
  const {photoFiles, photoTransfer} = platform;

  /** @returns {Promise<{storageKey: string, url: string}>} */
  async function uploadPhoto({photoId, setId, position, fileName}) {
    // Android would send a missing file as an empty part.
    const fileUri = await photoFiles.findFileUri(accountId, fileName);
    if (!fileUri) {
      throw createTransferError(`File ${fileName} does not exist.`, {code: 'file_missing'});
    }
    const request = {url: `${config.apiUrl}/photos`, fields: {id: photoId, setId, position: String(position)}, fileUri};
    return api.runWithSessionToken(async sessionToken => {
      const {status, body} = await runTransfer(photoTransfer.uploadFile, request, sessionToken);
      const result = parseBody(body);
      if (status !== 200 || !result) {
        throw createTransferError(`Upload of photo ${photoId} got status ${status}.`, {
          status,
          code: result?.error?.code,
        });
      }
      return {storageKey: result.storageKey, url: result.url};
    });
  }

  /** Stores the photo in the account's directory. Only a complete file ever arrives there. */
  async function downloadPhoto(photo, variant) {
    const url = config.apiUrl + photo.url + (variant === 'thumbnail' ? '?size=thumbnail' : '');
    const temporaryUris = [];
    try {
      const downloadedUri = await api.runWithSessionToken(async sessionToken => {
        const {status, temporaryUri} = await runTransfer(photoTransfer.downloadFile, {url}, sessionToken);
        temporaryUris.push(temporaryUri);
        if (status !== 200) {
          throw createTransferError(`Download of photo ${photo.id} got status ${status}.`, {status});
        }
        return temporaryUri;
      });
      await photoFiles.moveTemporaryFile(downloadedUri, accountId, getPhotoFileName(photo.id, variant));
    } finally {
      await Promise.all(temporaryUris.map(uri => photoFiles.deleteTemporaryFile(uri)));
    }
  }

  return {uploadPhoto, downloadPhoto};
}
