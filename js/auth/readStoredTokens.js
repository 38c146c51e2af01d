const RETRY_COUNT = 3;
const RETRY_DELAY_MS = 150;

/**
 * Reads the tokens with retries, because the keychain can be unavailable for a moment at launch.
 *
 * @returns {Promise<import('../api/authRequests').Tokens|null>}
 */
export async function readStoredTokens(tokenStorage, remainingRetryCount = RETRY_COUNT) {
  try {
    return await tokenStorage.readTokens();
  } catch (error) {
    if (remainingRetryCount === 0) {
      throw error;
    }
    await new Promise(resolve => setTimeout(resolve, RETRY_DELAY_MS));
    return readStoredTokens(tokenStorage, remainingRetryCount - 1);
  }
}
