export const appLock = {
  title: 'App lock',
  lockedTitle: 'Your book is locked',
  lockedMessage: 'Use your face, fingerprint or passcode to open it.',
  unlock: 'Unlock',
  unlockPrompt: 'Unlock Lashfolio',
  changePrompt: 'Confirm it’s you',
  unavailable: 'Set a passcode in your phone’s settings first.',
};
