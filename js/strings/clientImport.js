import {formatCount} from './formatCount';

const formatClientCount = clientCount => formatCount(clientCount, 'client');

export const clientImport = {
  title: 'Import clients',
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  reading: 'Reading your file',
  intro: {
    title: 'No need to retype',
    message: 'Choose a CSV or contacts file. You see everyone before anything is saved, and it works offline.',
    sourcesTitle: 'Where to get the file',
    bookingApp: {title: 'Square, Fresha or another app', description: 'Export your client list as CSV.'},
    contacts: {title: 'Your phone’s contacts', description: 'Share or export them as a vCard (.vcf).'},
    spreadsheet: {title: 'A spreadsheet', description: 'Save or download it as CSV.'},
    ownExport: {title: 'A Lashfolio export', description: 'Unzip it and choose clients.csv.'},
  },
  errors: {
    file_too_large: ({maxSizeMb}) => ({
      title: 'This file is too big',
      message: `A file can be up to ${maxSizeMb} MB. Export without contact photos, or in several smaller files.`,
    }),
    too_many_clients: ({maxClientCount}) => ({
      title: 'Too many clients at once',
      message: `A file can hold up to ${formatClientCount(maxClientCount)}. Split it and import each part.`,
    }),
    workbook: () => ({
      title: 'Save it as CSV first',
      message: 'This is a workbook. In Excel, Numbers or Google Sheets, save or export it as CSV and choose that file.',
    }),
    archive: () => ({
      title: 'Unzip it first',
      message: 'Open the ZIP in your Files app, then choose the list of clients inside it, such as clients.csv.',
    }),
    unsupported_format: () => ({
      title: 'This isn’t a client list',
      message: 'Choose a CSV file or a contacts file (.vcf).',
    }),
    empty_file: () => ({
      title: 'No clients in this file',
      message: 'It has no rows to import. Export your list again and choose the new file.',
    }),
    invalid_quotes: ({rowNumber}) => ({
      title: `Row ${rowNumber} can’t be read`,
      message: 'It has a quotation mark (") that is out of place or never closed. Fix that row and try again.',
    }),
    read_failed: () => ({
      title: 'Couldn’t open this file',
      message: 'If it’s in the cloud, download it to this phone first. Or save it again as “CSV UTF-8”.',
    }),
  },
  fields: {
    name: 'Name',
    firstName: 'First name',
    middleName: 'Middle name',
    lastName: 'Last name',
    phone: 'Phone',
    email: 'Email',
    handle: 'Instagram',
    allergies: 'Allergies',
    allergyDetails: 'Allergy details',
    hasAllergy: 'Allergy yes/no',
    allergyCheckedDate: 'Allergies checked',
    preferences: 'Preferences',
    notes: 'Notes',
    eyeShape: 'Eye shape',
    lashCondition: 'Lash condition',
    id: 'Lashfolio ID',
  },
  formatLabeledNote: (label, text) => `${label}: ${text}`,
  source: {
    change: 'Change',
    formatRowCount: rowCount => formatCount(rowCount, 'row'),
    formatContactCount: contactCount => formatCount(contactCount, 'contact'),
    contactFields: {title: 'Contact details and notes', description: 'Left out: addresses, birthdays, faxes, photos'},
  },
  columns: {
    title: 'Match columns',
    message: 'Tap a column to choose where it goes. Any column can go into Notes.',
    ignored: 'Leave out',
    allMatched: 'Every column is imported',
    formatIgnored: titles => {
      const remainingCount = titles.length - 3;
      return `Left out: ${titles.slice(0, 3).join(', ')}${remainingCount > 0 ? ` and ${remainingCount} more` : ''}`;
    },
    formatUntitled: columnNumber => `Column ${columnNumber}`,
    missingName: 'Which column has the names? Choose it in Match columns.',
  },
  filters: {
    label: 'Show',
    additions: 'To add',
    allergies: 'Allergies',
    adjusted: 'To check',
    duplicates: 'Duplicates',
    invalidEntries: 'Can’t import',
  },
  selection: {
    formatSummary: (selectedCount, additionCount) => `${selectedCount} of ${additionCount} ticked`,
    selectAll: 'Tick all',
    deselectAll: 'Untick all',
  },
  entries: {
    formatRowLabel: number => `Row ${number}`,
    formatCardLabel: number => `Contact ${number}`,
    formatExtraValue: (label, text) => `Extra ${label.toLowerCase()} goes into her notes: ${text}`,
    formatInvalidValue: (label, text) => `${label} isn’t valid, so it goes into her notes: ${text}`,
    formatTruncation: (label, maxLength) => `${label}: cut to ${formatCount(maxLength, 'character')}.`,
    existingClient: 'Skipped: already in your book.',
    formatRepeatedEntry: originalLabel => `The same person as ${originalLabel.toLowerCase()}, so she’s added once.`,
    unrecordedAllergy: 'Add this allergy to her record yourself.',
    formatUnrecordedAllergies: duplicateCount =>
      `${formatCount(duplicateCount, 'duplicate lists', 'duplicates list')} an allergy that’s new to your book.`,
    errors: {
      missing_name: 'It has no name.',
      invalid_card: 'This contact is damaged or cut off.',
      summary_row: 'It’s a total, not a client.',
    },
  },
  limit: {
    getPro: 'Get Pro',
    formatRemaining: remainingCount =>
      remainingCount > 0 ? `Room for ${remainingCount} more on the free plan` : 'Your free plan is full',
    formatChoice: clientCount => `Tick who to add, or get Pro for all ${formatClientCount(clientCount)}.`,
    formatUpgrade: clientCount => `Get Pro to add ${formatClientCount(clientCount)} from this file.`,
  },
  formatConfirm: clientCount => `Import ${formatClientCount(clientCount)}`,
  noSelection: 'Tick who to import',
  nothingToAdd: 'Nobody new to add',
  saving: {
    title: 'Adding your clients',
    inProgress: 'Almost done. This takes a few seconds.',
    formatProgress: (savedCount, totalCount) =>
      `${savedCount.toLocaleString('en')} of ${formatClientCount(totalCount)}`,
    formatPartialFailure: savedCount => `${formatCount(savedCount, 'client was', 'clients were')} added.`,
  },
  result: {
    formatTitle: clientCount => `${formatClientCount(clientCount)} added`,
    formatMessage: allergyCount => {
      const allergies =
        allergyCount > 0 ? ` ${formatCount(allergyCount, 'client has', 'clients have')} an allergy flag.` : '';
      return `Saved on this phone, and backed up whenever you’re online.${allergies}`;
    },
    action: 'See your clients',
  },
};
