import {formatCount} from './formatCount';

export const common = {
  appName: 'Lashfolio',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  done: 'Done',
  loading: 'Loading',
  more: 'More',
  retry: 'Retry',
  showAll: 'Show all',
  showLess: 'Show less',
  acknowledgeDataLoss: 'I know this can’t be undone',
  privacyPolicy: 'Privacy policy',
  terms: 'Terms',
  linkFailed: 'This phone couldn’t open that link.',
  readFailed: 'Nothing is lost. Try again in a moment.',
  saveFailed: 'Couldn’t save on this phone. Free up some storage and try again.',
  backupNeeded: 'Too many changes to this are waiting to back up. Go online, then save again.',
  recordDeleted: 'This was deleted on another device, so it can’t be saved.',
  allergy: {
    title: 'Allergy',
    noDetails: 'No details recorded. Ask before you start.',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you changed here won’t be saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Everything you saved is still on this phone.',
    action: 'Reopen Lashfolio',
  },
  firstSync: {
    title: 'Getting your book',
    formatProgress: recordCount =>
      recordCount === 0 ? 'Checking your backup…' : `${formatCount(recordCount, 'record')} on this phone so far`,
    failedTitle: 'Couldn’t get your book',
    failedMessage: 'Your backup is safe. Check your connection and try again.',
    formatFailure: reason => `${reason}. Your backup is safe.`,
    incompleteTitle: 'Part of your book is still to come',
  },
};
