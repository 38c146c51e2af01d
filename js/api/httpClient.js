import axios from 'axios';
import {ApiError, parseRetryAfterMs} from './ApiError';

const REQUEST_TIMEOUT_MS = 15000;

/** @typedef {ReturnType<typeof createHttpClient>} HttpClient */

/** @param {{apiUrl: string, httpTransport: import('axios').AxiosAdapter}} options */
export function createHttpClient({apiUrl, httpTransport}) {
  const axiosInstance = axios.create({baseURL: apiUrl, adapter: httpTransport, validateStatus: null});

  // The meaning of axios's own `timeout` depends on the adapter; a signal limits the whole exchange on all of them.
  async function fetchResponse({sessionToken, ...request}) {
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    const headers = sessionToken ? {Authorization: `Bearer ${sessionToken}`} : {};
    try {
      return await axiosInstance.request({...request, headers, signal: abortController.signal});
    } catch (error) {
      const code = abortController.signal.aborted ? 'timeout' : 'network_error';
      throw new ApiError({code, message: `${request.method} ${request.url}: ${code}: ${error.message}`});
    } finally {
      clearTimeout(timer);
    }
  }

  /**
   * @param {{method: string, url: string, params?: Record<string, *>, data?: *, sessionToken?: string}} request
   * @returns {Promise<*>} The body of a 200 or 204 response. Any other outcome rejects with an ApiError.
   */
  async function sendRequest(request) {
    const {status, headers, data} = await fetchResponse(request);
    if (status === 204 || (status === 200 && typeof data === 'object')) {
      return data;
    }
    if (status === 200) {
      // A captive portal or a proxy responded in place of the server.
      throw new ApiError({code: 'network_error', message: `${request.method} ${request.url}: the body is not JSON`});
    }
    // A proxy's error page has no error object.
    const {code = 'internal_error', message = 'no error object in the body'} = data?.error ?? {};
    throw new ApiError({
      status,
      code,
      retryAfterMs: parseRetryAfterMs(headers),
      message: `${request.method} ${request.url}: status ${status}: ${message}`,
    });
  }

  return {sendRequest};
}
