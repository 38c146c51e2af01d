export const lashMap = {};
