import {formatCount} from './formatCount';

export const clients = {
  errors: {
    formatTooLong: (maxLength, excessLength) =>
      `Keep this to ${formatCount(maxLength, 'character')}. It’s ${excessLength} over.`,
  },
};
