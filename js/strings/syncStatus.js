import {LIMITS} from '../api/generated/constants';
import {formatCount} from './formatCount';

const RESTORED_RECORD_FORMATTERS = {
  client: clientName => `${clientName}’s record`,
  lashSet: clientName => `a set for ${clientName}`,
  patchTest: clientName => `a patch test for ${clientName}`,
  photo: clientName => `a photo of ${clientName}`,
  formPhoto: clientName => `a form for ${clientName}`,
  savedMap: () => 'a saved map',
};

function formatList(items) {
  return items.length === 1 ? items[0] : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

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
  formatPartialSync: moment => `Backed up ${moment}, except what’s only on this phone.`,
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
    formPhoto: (clientName, count) => `${count === 1 ? 'Form' : formatCount(count, 'form')} for ${clientName}`,
    photo: (clientName, count) => `${count === 1 ? 'Photo' : formatCount(count, 'photo')} of ${clientName}`,
  },
  deletedItems: {
    client: 'Deleted client',
    lashSet: 'Deleted set',
    patchTest: 'Deleted patch test',
    savedMap: 'Deleted map',
    photo: 'Deleted photo',
    formPhoto: 'Deleted form',
  },
  rejectionTitle: 'Not backed up yet',
  reasons: {
    clientLimit: `Over the free limit of ${LIMITS.freeClientCount} clients`,
    setLimit: `Over the free limit of ${LIMITS.freeSetCountPerClient} sets`,
    invalidFields: 'One of its details needs correcting',
    parentNotSynced: 'Its client isn’t backed up yet',
    countLimits: {
      savedMap: `Over the limit of ${LIMITS.savedMapCount} saved maps. Delete one to make room.`,
      patchTest: `This client has ${LIMITS.patchTestCountPerClient} patch tests already. Delete one to make room.`,
      formPhoto: `This client has ${LIMITS.formPhotoCountPerClient} forms already. Delete one to make room.`,
    },
    deleteLimit: 'Deleted on this phone, but your backup can’t record any more deletions like it',
    reviewRequired: 'Review what was also written on another device first',
    missingRecord: 'Your backup doesn’t have this record yet',
    missingForm: 'Waiting for the device that took it. If that one is gone, delete the form.',
    unknown: 'Couldn’t back up',
  },
  recoveryActions: {edit: 'Edit', view: 'View', review: 'Review'},
  supersededValues: {
    title: 'Also written on another device',
    recordFormatters: {lashSet: date => `The set of ${date}`, patchTest: date => `The patch test of ${date}`},
    formatPosition: count => `1 of ${count}`,
    current: 'Showing now',
    formatOther: moment => `Also written ${moment}`,
    empty: 'Nothing',
    freehandOnly: 'Freehand only',
    keepBoth: 'Keep both',
    use: 'Use this one',
    dismiss: 'Dismiss',
    formatAllergyConfirmation: details => ({
      icon: 'alert',
      title: 'Remove these allergy details?',
      message: `“${details}” will be deleted from all your devices, and will no longer trigger warnings.`,
      confirmLabel: 'Remove details',
      cancelLabel: 'Go back',
      isDestructive: true,
    }),
    combine: {
      title: 'Shorten to keep both',
      formatMessage: maxLength =>
        `Together they’re over the limit of ${formatCount(maxLength, 'character')}. Both versions stay as they are until you save.`,
      emptyError: 'Keep some of the text.',
      save: 'Save',
      discardMessage: 'Your shortened text won’t be saved. Both versions stay as they are.',
    },
  },
  notices: {
    workDiscarded: {
      title: 'Deleted on another device',
      formatMessage(notices) {
        const clientNames = notices.flatMap(notice => notice.clientName ?? []);
        const owner = clientNames.length > 0 ? ` for ${formatList(clientNames)}` : '';
        return `Something you were working on${owner} was deleted on another device, so your latest changes to it weren’t kept.`;
      },
    },
    deleteRefused: {
      title: 'Not deleted',
      formatMessage(notices) {
        const subjects = formatList(
          notices.map(({entity, clientName}) => RESTORED_RECORD_FORMATTERS[entity](clientName)),
        );
        return `Another device had newer work on ${subjects}, so your delete was undone. Take a look, and delete again if you still want to.`;
      },
    },
    confirm: 'OK',
  },
};
