export const setScreens = [];
