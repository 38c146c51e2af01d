/** Authenticates at once, until `setResult` chooses 'failed' or 'unavailable'. */
export function createFakeDeviceAuthentication() {
  let result = 'authenticated';
  return {
    authenticateUser: async () => result,
    setResult(nextResult) {
      result = nextResult;
    },
  };
}
