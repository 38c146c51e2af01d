import {formatCount} from './formatCount';

export const clientRecord = {
  title: 'Client record',
  formatFileName: clientName => `Client record - ${clientName}.pdf`,
  formatCreated: date => `Created ${date}`,
  formatCounts: (setCount, patchTestCount) =>
    `${formatCount(setCount, 'set')} · ${formatCount(patchTestCount, 'patch test')}`,
  allergyStatus: {
    notChecked: 'Allergies not checked',
    formatChecked: date => `No known allergies · asked ${date}`,
    noWarning: 'No allergy warning is turned on',
    formatPreviousDetails: details => `Recorded earlier, with the warning now off: ${details}`,
  },
  reactions: 'Reactions',
  consultation: 'Consultation',
  formPhotos: 'Forms and paper cards',
  formatMissingPhotos: photoCount => `${formatCount(photoCount, 'photo')} could not be included.`,
  photosLeftOut: 'Some form photos couldn’t be downloaded, so the record leaves them out.',
  shareSheet: {
    message:
      'A PDF with her allergies, consultation, forms, patch tests and sets. Your notes stay out unless you add them.',
    optionLabels: {includesSetNotes: 'Include set notes', includesClientNotes: 'Include personal notes'},
    confirm: 'Share PDF',
  },
  noPatchTests: 'No patch tests recorded.',
  sets: 'Sets',
  noSets: 'No sets recorded.',
  formatOmissions: ({includesSetNotes, includesClientNotes}) => {
    const omissions = ['photos of sets', !includesSetNotes && 'set notes', !includesClientNotes && 'personal notes'];
    return `Not part of this record: ${omissions.filter(Boolean).join(', ')}.`;
  },
  printing: 'Preparing the client record…',
  incomplete: 'Your book is still loading. Share this record once it’s all here.',
  failed: 'Couldn’t share the client record. Try again.',
};
