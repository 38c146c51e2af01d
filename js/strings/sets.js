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
  formatDuration: durationMin => `${durationMin} min`,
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
