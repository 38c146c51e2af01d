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
    offline: {summary: 'Offline', title: 'You’re offline', message: 'Your work is saved on this phone.'},
    pending: {summary: 'Waiting', title: 'Waiting to back up', message: 'Your work is saved on this phone.'},
    rejected: {
      summary: 'Needs attention',
      title: 'Not everything is backed up',
      message: 'It’s all still saved on this phone.',
    },
  },
  formatLastSyncToday: time => `Last backed up today at ${time}.`,
  formatLastSync: (date, time) => `Last backed up on ${date} at ${time}.`,
  syncNow: 'Back up now',
  syncFailed: 'Couldn’t reach Lashfolio. It will keep trying.',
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
