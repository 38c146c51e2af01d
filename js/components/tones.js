/** @typedef {'primary' | 'neutral' | 'warning' | 'error' | 'allergy'} Tone */

/** The background and foreground color tokens of each tone. */
export const TONES = {
  primary: {background: 'primaryContainer', foreground: 'onPrimaryContainer'},
  neutral: {background: 'surfaceVariant', foreground: 'onSurfaceVariant'},
  warning: {background: 'warningContainer', foreground: 'warning'},
  error: {background: 'errorContainer', foreground: 'error'},
  allergy: {background: 'allergy', foreground: 'onAllergy'},
};
