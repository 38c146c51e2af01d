import uuid from 'react-native-uuid';

/** @returns {string} A random UUID in lower case. */
export function createId() {
  return uuid.v4();
}
