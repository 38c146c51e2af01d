export function createFakeStatusBar() {
  let isLightContent = null;
  return {
    async setLightContent(isLight) {
      isLightContent = isLight;
    },
    hasLightContent: () => isLightContent,
  };
}
