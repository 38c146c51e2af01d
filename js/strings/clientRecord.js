export const clientRecord = {};
