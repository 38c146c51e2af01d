/** An in-memory keychain. */
export function createFakeTokenStorage() {
  let storedTokens = null;
  let failingReadCount = 0;

  return {
    async readTokens() {
      if (failingReadCount > 0) {
        failingReadCount--;
        throw new Error('readTokens: injected failure');
      }
      return storedTokens;
    },
    async saveTokens(tokens) {
      storedTokens = tokens;
    },
    async clearTokens() {
      storedTokens = null;
    },
    failNextReads(readCount) {
      failingReadCount = readCount;
    },
  };
}
