import {formatCount} from './formatCount';

export const settings = {
  title: 'Settings',
  signedInWithGoogle: 'Signed in with Google',
  formatVersion: (version, buildNumber) => `Lashfolio ${version} (${buildNumber})`,
  signOut: {
    action: 'Sign out',
    title: 'Sign out and lose work?',
    formatMessage: count =>
      `${formatCount(count, 'change')} on this phone ${count === 1 ? 'isn’t' : 'aren’t'} backed up. Signing out deletes ${count === 1 ? 'it' : 'them'} for good.`,
    confirm: 'Sign out anyway',
    cancel: 'Stay signed in',
    failed: 'Couldn’t finish signing out. Try again.',
  },
  deleteAccount: {
    action: 'Delete account',
    title: 'Delete your account?',
    formatMessage: clientCount =>
      `This deletes ${clientCount > 0 ? `${formatCount(clientCount, 'client')}, with every set and photo,` : 'your book'} from all your devices and from your backup. It can’t be undone.`,
    subscriptionWarning: 'A Pro subscription keeps billing until you cancel it in your store account.',
    manageSubscription: 'Manage',
    confirm: 'Delete account and all data',
    cancel: 'Keep account',
    failed: 'Couldn’t confirm the deletion, so your book is still on this phone. Check your connection and try again.',
  },
  importExport: {
    title: 'Import and export',
    importTitle: 'Bring your clients in',
    importMessage: 'From a spreadsheet, your phone’s contacts, Square or Fresha. You see everything before it’s saved.',
    importAction: 'Import clients',
    exportTitle: 'Take your book with you',
    exportMessage:
      'Every client, set, patch test and photo in one ZIP file, with spreadsheets that open in Excel. Free on every plan.',
    exportAction: 'Export everything',
    exportFailed: 'Exporting needs a connection. Check yours and try again.',
    incompleteTitle: 'Export without your latest work?',
    formatIncompleteMessage: count =>
      `${formatCount(count, 'change')} on this phone ${count === 1 ? 'isn’t' : 'aren’t'} backed up, and won’t be in the file.`,
    incompleteConfirm: 'Export anyway',
    clientRecordHint:
      'Need one client’s record for your insurer? Open her page, tap More and choose Share client record.',
  },
};
