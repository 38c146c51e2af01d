/** @typedef {'available' | 'denied' | 'missing' | 'failed'} FakeCameraState */

/** @param {import('react').ComponentType} Preview The component that produces the photos. */
export function createFakeCamera(Preview) {
  let state = 'available';
  const hasPermission = () => state !== 'denied';

  return {
    Preview,
    hasPermission,
    requestPermission: async () => hasPermission(),

    async findDevice() {
      if (state === 'failed') {
        throw new Error('The camera service is unavailable.');
      }
      return state === 'missing' ? null : {hasTorch: true, maxZoom: 8};
    },

    /** @param {FakeCameraState} nextState */
    setState(nextState) {
      state = nextState;
    },
  };
}
