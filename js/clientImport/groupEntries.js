/**
 * @param {import('./plan/createImportPlan').ImportPlan} plan
 * @returns {{key: string, entries: object[], isSelectable: boolean}[]} The non-empty lists of the preview.
 */
export function groupEntries({additions, duplicates, invalidEntries}) {
  const isAdjusted = entry => entry.extraValues.length > 0 || entry.truncatedFields.length > 0;
  const sortedDuplicates = [
    ...duplicates.filter(entry => entry.duplicate.hasUnrecordedAllergy),
    ...duplicates.filter(entry => !entry.duplicate.hasUnrecordedAllergy),
  ];
  return [
    {key: 'additions', entries: additions, isSelectable: true},
    {key: 'allergies', entries: additions.filter(entry => entry.fields.hasAllergy), isSelectable: true},
    {key: 'adjusted', entries: additions.filter(isAdjusted), isSelectable: true},
    {key: 'duplicates', entries: sortedDuplicates, isSelectable: false},
    {key: 'invalidEntries', entries: invalidEntries, isSelectable: false},
  ].filter(group => group.entries.length > 0);
}
