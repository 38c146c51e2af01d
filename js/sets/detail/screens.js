export const setDetailScreens = [];
