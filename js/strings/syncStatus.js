import {LIMITS} from '../api/generated/constants';
import {formatCount} from './formatCount';

export const syncStatus = {
  title: 'Backup',
  formatButtonLabel: summary => `Backup: ${summary}`,
  states: {
    upToDate: {
      summary: 'Up to date',
      title: 'Everything is backed up',
      message: 'Your book is safe if you lose this phone.',
    },
    syncing: {summary: 'Backing up', title: 'Backing up', message: 'You can keep working.'},
    offline: {summary: 'Offline', title: 'You’re offline', message: 'New work is saved on this phone.'},
    pending: {summary: 'Waiting', title: 'Waiting to back up', message: 'Your work is saved on this phone.'},
    draft: {
      summary: 'Unfinished set',
      title: 'One set isn’t saved yet',
      message: 'It’s only on this phone until you save it.',
    },
    failed: {summary: 'Failed'},
    rejected: {
      summary: 'Needs attention',
      title: 'Not everything is backed up',
      message: 'It’s all still saved on this phone.',
    },
  },
  failureReasons: {
    connection: {title: 'Can’t reach your backup', message: 'Check your connection. Your work is saved on this phone.'},
    server: {title: 'The backup server has a problem', message: 'It’s not your phone. Lashfolio will keep trying.'},
    busy: {title: 'The backup server is busy', message: 'Lashfolio will try again in a moment.'},
    storage: {title: 'This phone’s storage failed', message: 'Free up some space, and Lashfolio will try again.'},
    upload: {title: 'Photos aren’t backing up', message: 'They’re still saved on this phone.'},
    unknown: {
      title: 'Backup isn’t working',
      message: 'Update Lashfolio. If this goes on, share the error log from Settings.',
    },
  },
  formatMoment: (date, time) => (date ? `on ${date} at ${time}` : `today at ${time}`),
  formatLastSync: moment => `Last backed up ${moment}.`,
  formatPartialSync: moment => `The rest was backed up ${moment}.`,
  showDetails: 'Details',
  draft: {
    heading: 'Only on this phone',
    formatTitle: clientName => `Unfinished set for ${clientName}`,
    formatCaption: photoCount =>
      photoCount > 0 ? `${formatCount(photoCount, 'photo')} · Save it to back it up` : 'Save it to back it up',
    action: 'Continue',
  },
  syncNow: 'Back up now',
  syncFailed: 'Couldn’t back up. Lashfolio will keep trying.',
  pendingHeading: 'Waiting',
  rejectedHeading: 'Needs your attention',
  formatHiddenItemCount: count => `And ${formatCount(count, 'more', 'more')}`,
  explanation: {
    heading: 'How backup works',
    offline: {
      title: 'Works without signal',
      description: 'Everything saves on this phone first, and backs up by itself when you’re online.',
    },
    devices: {
      title: 'The same on every device',
      description: 'Sign in on another phone or tablet and your whole book is there.',
    },
    privacy: {title: 'Private to you', description: 'Only your account can open your clients and their photos.'},
  },
  formatSavedMapTitle: name => `Map “${name}”`,
  itemFormatters: {
    lashSet: clientName => `Set for ${clientName}`,
    patchTest: clientName => `Patch test for ${clientName}`,
    savedMap: () => 'Saved map',
    client: clientName => clientName,
    photo: (clientName, count) => `${count === 1 ? 'Photo' : formatCount(count, 'photo')} of ${clientName}`,
  },
  deletedItems: {
    client: 'Deleted client',
    lashSet: 'Deleted set',
    patchTest: 'Deleted patch test',
    savedMap: 'Deleted map',
    photo: 'Deleted photo',
  },
  rejectionTitle: 'Not backed up yet',
  reasons: {
    clientLimit: `Over the free limit of ${LIMITS.freeClientCount} clients`,
    setLimit: `Over the free limit of ${LIMITS.freeSetCountPerClient} sets`,
    invalidFields: 'One of its details needs correcting',
    parentNotSynced: 'Its client isn’t backed up yet',
    unknown: 'Couldn’t back up',
  },
  recoveryActions: {edit: 'Edit', view: 'View'},
  discardedWork: {
    title: 'Deleted on another device',
    formatMessage: clientNames =>
      `Something you were working on${clientNames.length > 0 ? ` for ${clientNames.join(' and ')}` : ''} was deleted on another device, so your latest changes to it weren’t kept.`,
    confirm: 'OK',
  },
};
