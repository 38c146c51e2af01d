import {formatCount} from './formatCount';

export const clientRecord = {
  title: 'Client record',
  formatFileName: clientName => `Client record - ${clientName}.pdf`,
  formatCreated: date => `Created ${date}`,
  formatCounts: (setCount, patchTestCount) =>
    `${formatCount(setCount, 'set')} · ${formatCount(patchTestCount, 'patch test')}`,
  formatPreviousAllergyDetails: details => `Recorded earlier, with the warning now off: ${details}`,
  noPatchTests: 'No patch tests recorded.',
  sets: 'Sets',
  noSets: 'No sets recorded.',
  omissions: 'Photos and personal notes about the client are not part of this record.',
  printing: 'Preparing the client record…',
  incomplete: 'Your book is still loading. Share this record once it’s all here.',
  failed: 'Couldn’t share the client record. Try again.',
};
