export const auth = {
  tagline: 'Every client, every set, remembered.',
  sampleStyleName: 'Wispy cat',
  signInWithGoogle: 'Sign in with Google',
  privacyLine: 'Your client records are private to your account.',
  connectionFailed: 'Couldn’t reach Lashfolio. Check your connection.',
  signInFailed: 'Couldn’t sign you in.',
  signOutReasons: {
    sessionExpired: 'Please sign in again. Your work is still saved on this phone.',
    accountDeleted: 'Your account and all its records have been deleted.',
  },
  storageFailed: {
    title: 'Couldn’t open your book',
    message: 'Nothing has been changed or lost. If this keeps happening, restart your phone.',
  },
  updateRequired: {
    title: 'Update Lashfolio',
    message: 'A newer version saved the book on this phone. Update the app to open it.',
  },
};
