export const clientImportScreens = [];
