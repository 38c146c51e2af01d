export const auth = {
  tagline: 'Every client, every set, remembered.',
  sampleStyleName: 'Wispy cat',
  signInWithGoogle: 'Sign in with Google',
  privacyLine: 'Your client records are private to your account.',
  connectionFailed: 'Couldn’t reach Lashfolio. Check your connection.',
  signInFailed: 'Couldn’t sign you in.',
  signOutReasons: {
    sessionExpired: 'Please sign in again. Your work is still saved on this phone.',
    sessionExpiredBeforeDeletion: 'Nothing was deleted. Please sign in again, and then delete your account.',
    accountDeleted: 'Your account and all its records have been deleted.',
  },
  keptStore: {
    title: 'Book kept on this phone',
    remove: 'Remove',
    confirmTitle: 'Remove this book?',
    formatMessage: email =>
      `This removes the clients, sets and photos of ${email} from this phone. What’s backed up stays in the account.`,
    unsyncedWarning: 'Some of this work isn’t backed up and would be lost. To keep it, sign in first.',
    confirm: 'Remove from this phone',
    cancel: 'Keep book',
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
