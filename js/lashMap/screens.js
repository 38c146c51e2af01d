export const lashMapScreens = [];
