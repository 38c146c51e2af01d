export function createFakeKeepAwake() {
  const activeTags = new Set();
  return {
    async activateTag(tag) {
      activeTags.add(tag);
    },
    async deactivateTag(tag) {
      activeTags.delete(tag);
    },
    isActive: () => activeTags.size > 0,
  };
}
