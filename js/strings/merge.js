import {formatCount} from './formatCount';

export const merge = {
  action: 'Merge into…',
  formatPickerTitle: clientName => `Merge ${clientName} into`,
  title: 'Merge clients',
  sourceBadge: 'Duplicate',
  targetBadge: 'Stays',
  formatHistory: ({lashSets, patchTests, formPhotos}) =>
    [
      formatCount(lashSets.length, 'set'),
      patchTests.length > 0 && formatCount(patchTests.length, 'patch test'),
      formPhotos.length > 0 && formatCount(formPhotos.length, 'form photo'),
    ]
      .filter(Boolean)
      .join(' · '),
  explanation:
    'The duplicate’s sets, patch tests and form photos move over. The duplicate is archived, and nothing is deleted.',
  formatResultTitle: clientName => `What changes for ${clientName}`,
  formatTooLong: (label, excessLength) =>
    `${label} would be ${formatCount(excessLength, 'character')} too long together. Shorten one of them first.`,
  formatTooManyPhotos: (excessCount, maxCount) =>
    `A client can have ${maxCount} form photos. Delete ${formatCount(excessCount, 'photo')} first.`,
  formatUnfinishedSet: clientName => `Save or discard the unfinished set for ${clientName} first.`,
  formatOverLimit: maxCount => `Together they have over ${maxCount} sets, the free plan’s limit for one client.`,
  getPro: 'Get Pro to merge',
  confirm: 'Merge clients',
  unfinished: 'The merge isn’t finished, and nothing is lost',
  readFailed: 'Couldn’t open these clients',
  formatDone: clientName => `Merged. The duplicate of ${clientName} is archived.`,
};
