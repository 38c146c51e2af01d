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
export function createPhotoRequests({api, platform, config}) {
  const {photoFiles, photoTransfer} = platform;

  /** @returns {Promise<{storageKey: string, url: string}>} */
  function uploadPhoto({photoId, setId, position}, fileUri) {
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

  /** @returns {Promise<string>} The URI of a temporary file. */
  function downloadPhoto(photo, variant) {
    const url = config.apiUrl + photo.url + (variant === 'thumbnail' ? '?size=thumbnail' : '');
    return api.runWithSessionToken(async sessionToken => {
      const {status, temporaryUri} = await runTransfer(photoTransfer.downloadFile, {url}, sessionToken);
      if (status !== 200) {
        await photoFiles.deleteTemporaryFile(temporaryUri);
        throw createTransferError(`Download of photo ${photo.id} got status ${status}.`, {status});
      }
      return temporaryUri;
    });
  }

  return {uploadPhoto, downloadPhoto};
}
