export const clientScreens = [];
