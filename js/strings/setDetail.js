export const setDetail = {};
