import {ApiError, parseRetryAfterMs} from '../api/ApiError';
import {retryWhileBusy} from '../api/createApi';
import {ENTITIES} from '../domain/entities';
import {getPhotoFileName} from '../domain/photoFileNames';

const STALL_TIMEOUT_MS = 15000;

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
  } catch (error) {
    const code = controller.signal.aborted ? 'timeout' : 'network_error';
    throw new ApiError({code, message: `transfer ${request.url}: ${code}: ${error.message}`});
  } finally {
    clearTimeout(stallTimer);
  }
}

/** The photo routes. They go through the file adapters, so that image bytes never enter JavaScript. */
export function createPhotoRequests({accountId, api, platform, config}) {
  const {photoFiles, photoTransfer} = platform;

  async function sendUpload(request, sessionToken) {
    const {status, headers, body} = await runTransfer(photoTransfer.uploadFile, request, sessionToken);
    const result = parseBody(body);
    if (status !== 200 || !result?.url) {
      throw new ApiError({
        status,
        code: (status < 500 && result?.error?.code) || 'server_error',
        retryAfterMs: parseRetryAfterMs(headers),
        message: `upload photo ${request.fields.id}: status ${status}`,
      });
    }
    return {storageKey: result.storageKey, url: result.url};
  }

  /** @returns {Promise<{storageKey: string, url: string}>} */
  async function uploadPhoto({photoId, entity, parentId, position, fileName, createdAt}) {
    // Android would send a missing file as an empty part.
    const fileUri = await photoFiles.findFileUri(accountId, fileName);
    if (!fileUri) {
      throw new ApiError({code: 'file_missing', message: `upload photo ${photoId}: file ${fileName} does not exist`});
    }
    const request = {
      url: `${config.apiUrl}/photos`,
      fields: {id: photoId, [ENTITIES[entity].parent.idField]: parentId, position: String(position), createdAt},
      fileUri,
    };
    return retryWhileBusy(() => api.runWithSessionToken(sessionToken => sendUpload(request, sessionToken)));
  }

  /** Stores the photo in the account's directory. Only a complete JPEG ever arrives there. */
  async function downloadPhoto(photo, variant) {
    const url = config.apiUrl + photo.url + (variant === 'thumbnail' ? '?size=thumbnail' : '');
    const temporaryUris = [];
    try {
      const downloadedUri = await api.runWithSessionToken(async sessionToken => {
        const {status, temporaryUri} = await runTransfer(photoTransfer.downloadFile, {url}, sessionToken);
        temporaryUris.push(temporaryUri);
        if (status !== 200) {
          const code = status === 404 ? 'record_not_found' : 'server_error';
          throw new ApiError({status, code, message: `download photo ${photo.id}: status ${status}`});
        }
        if (!(await photoFiles.isJpegFile(temporaryUri))) {
          throw new ApiError({
            status,
            code: 'invalid_response',
            message: `download photo ${photo.id}: body is no JPEG`,
          });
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
