import {formatCount} from './formatCount';

function formatUnsynced(count) {
  return `${formatCount(count, 'change')} on this phone ${count === 1 ? 'isn’t' : 'aren’t'} backed up`;
}

export const settings = {
  title: 'Settings',
  signedInWithGoogle: 'Signed in with Google',
  formatVersion: (version, buildNumber) => `Lashfolio ${version} (${buildNumber})`,
  studioName: {
    title: 'Studio name',
    emptyDescription: 'Shown on what you share',
    explanation: 'It appears on the client records and lash maps that you share from this phone.',
    label: 'Name',
    save: 'Save name',
  },
  errorLog: {
    title: 'Share error log',
    description: 'For support. It holds no client details.',
    empty: 'No errors have been logged on this phone.',
    failed: 'Couldn’t share the error log. Try again.',
  },
  signOut: {
    action: 'Sign out',
    syncingTitle: 'Backing up to sign out',
    formatSyncingMessage: count =>
      `${formatUnsynced(count)} yet. Wait a moment, or sign out now and lose ${count === 1 ? 'it' : 'them'}.`,
    warningTitle: 'Sign out and lose work?',
    formatWarningMessage: count =>
      `${formatUnsynced(count)}. Signing out deletes ${count === 1 ? 'it' : 'them'} for good.`,
    draftWarning: 'You have an unfinished set, and signing out deletes it.',
    confirm: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
  deleteAccount: {
    action: 'Delete account',
    title: 'Delete your account?',
    formatMessage: clientCount =>
      `This deletes ${clientCount > 0 ? `${formatCount(clientCount, 'client')}, with every set and photo,` : 'your book'} from all your devices and from your backup.`,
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
    formatExportProgress: count => `Backing up ${formatCount(count, 'change')}…`,
    exportFailed: 'Couldn’t get your export. Check your connection and try again.',
    incompleteTitle: 'Export without your latest work?',
    formatIncompleteMessage: count => `${formatUnsynced(count)}, and won’t be in the file.`,
    incompleteConfirm: 'Export anyway',
    clientRecordHint:
      'Need one client’s record for your insurer? Open her page, tap More and choose Share client record.',
  },
};
