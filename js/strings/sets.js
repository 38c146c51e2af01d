import {formatCount} from './formatCount';

export const sets = {
  types: {classic: 'Classic', hybrid: 'Hybrid', volume: 'Volume', mega: 'Mega', lift: 'Lift', other: 'Other'},
  defaultTitles: {
    classic: 'Classic set',
    hybrid: 'Hybrid set',
    volume: 'Volume set',
    mega: 'Mega set',
    lift: 'Lash lift',
    other: 'Lash set',
  },
  visitTypes: {full: 'Full set', infill: 'Infill', removal: 'Removal'},
  patchTestSummaries: {
    pending: 'Patch test pending since',
    passed: 'Patch test passed',
    reacted: 'Reacted to patch test',
    declined: 'Patch test declined',
    unknown: 'Patch test',
  },
  lastSet: 'Last set',
  noMap: 'No lash map',
  allergyCheck: {
    notChecked: 'Allergies not checked',
    confirm: 'No known allergies',
    formatChecked: date => `No known allergies · asked ${date}`,
  },
  allergens: {
    latex: 'Latex',
    cyanoacrylate: 'Cyanoacrylate',
    carbonBlack: 'Carbon black',
    formaldehyde: 'Formaldehyde',
    gelPads: 'Gel pads',
    tape: 'Tape',
  },
  warnings: {
    titles: {glue: 'Check this glue', products: 'Check these products'},
    formatAllergens: allergens => `Matches her allergy: ${allergens.join(', ')}.`,
    formatReaction: (productName, date) => `She reacted to ${productName} in a patch test on ${date}.`,
  },
  editor: {
    newTitle: 'New set',
    editTitle: 'Edit set',
    editMap: 'Edit map',
    save: 'Save set',
    delete: 'Delete this set',
    formatDiscardMessage: photoCount =>
      photoCount > 0
        ? `What you changed here won’t be saved, and the ${formatCount(photoCount, 'photo')} you added will be deleted.`
        : 'What you changed in this set won’t be saved.',
    loadFailed: {title: 'Couldn’t open this set'},
    deleted: {title: 'No longer in your book', message: 'This set or its client was deleted on another device.'},
    backToClients: 'Back to clients',
  },
  errors: {
    futureDate: 'Choose today or an earlier day.',
    formatOutOfRange: (minimum, maximum) => `Enter ${minimum} to ${maximum}.`,
    notInteger: 'Use a whole number.',
  },
  draftConflict: {
    title: 'Finish your last set?',
    formatMessage: (clientName = 'another client', photoCount) => {
      const photos = photoCount > 0 ? ` and its ${formatCount(photoCount, 'new photo')}` : '';
      return `Your set for ${clientName} isn’t saved yet. Continue it, or discard it${photos} to work on this one.`;
    },
    continueDraft: 'Continue that set',
    discard: 'Discard it',
  },
  deletion: {
    title: 'Delete this set?',
    formatMessage: (date, photoCount) => {
      const photos = photoCount > 0 ? ` and its ${formatCount(photoCount, 'photo')}` : '';
      return `This deletes the set of ${date}${photos} from all your devices. It can’t be undone.`;
    },
    confirm: 'Delete set',
    cancel: 'Keep set',
  },
  draft: {
    title: 'Unfinished set',
    continue: 'Continue',
  },
};
