import {setStringAsync} from 'expo-clipboard';

export const clipboard = {
  /** @param {string} text */
  async copyText(text) {
    await setStringAsync(text);
  },
};
