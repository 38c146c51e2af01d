import {formatCount} from './formatCount';

const formatClientCount = clientCount => formatCount(clientCount, 'client');

/** "Title: text", or `text` alone when `title` is empty. */
function formatLabeledText({title, text}) {
  const label = /[?:]$/.test(title) ? title : `${title}:`;
  return title ? `${label} ${text}` : text;
}

export const clientImport = {
  title: 'Import clients',
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  reading: 'Reading your file',
  intro: {
    title: 'No need to retype',
    message: 'Choose an Excel, CSV or contacts file. You see everyone before anything is saved, and it works offline.',
    sourcesTitle: 'Where to get the file',
    bookingApp: {title: 'Square, Fresha or another app', description: 'Export your client list as CSV or Excel.'},
    contacts: {title: 'Your phone’s contacts', description: 'Share or export them as a vCard (.vcf).'},
    spreadsheet: {title: 'A spreadsheet or form', description: 'Choose the Excel file (.xlsx), or download it as CSV.'},
    ownExport: {title: 'A Lashfolio export', description: 'Unzip it and choose clients.csv.'},
  },
  errors: {
    file_too_large: ({maxSizeMb}) => ({
      title: 'This file is too big',
      message: `A file can be up to ${maxSizeMb} MB, also once unpacked. Export without photos, or in smaller files.`,
    }),
    too_many_clients: ({maxClientCount}) => ({
      title: 'Too many clients at once',
      message: `A file can hold up to ${formatClientCount(maxClientCount)}. Split it and import each part.`,
    }),
    unsupported_workbook: () => ({
      title: 'Save it as .xlsx or CSV first',
      message: 'This workbook is damaged, has a password, or is in another format, such as .xls, .ods or Numbers.',
    }),
    exported_history: () => ({
      title: 'Choose clients.csv instead',
      message: 'sets.csv and patch_tests.csv list visits, not clients. Your clients are in clients.csv, beside them.',
    }),
    archive: () => ({
      title: 'Unzip it first',
      message: 'Open the ZIP in your Files app, then choose the list of clients inside it, such as clients.csv.',
    }),
    unsupported_format: () => ({
      title: 'This isn’t a client list',
      message: 'Choose an Excel file (.xlsx), a CSV file or a contacts file (.vcf).',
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
    supersededAllergyDetails: 'Allergy details',
    allergyCheckedDate: 'Allergies checked',
    preferences: 'Preferences',
    notes: 'Notes',
    eyeShape: 'Eye shape',
    lashCondition: 'Lash condition',
    lastVisitDate: 'Last visit',
    styleName: 'Style',
    glue: 'Glue',
    birthDate: 'Date of birth',
    healthDetails: 'Health details',
    healthConditions: 'Health conditions',
    consentDate: 'Consent signed',
    hasPhotoConsent: 'Photo consent',
    isArchived: 'Archived',
    id: 'Lashfolio ID',
  },
  vCardTitles: {
    org: 'Company',
    adr: 'Address',
    url: 'Website',
    impp: 'Messaging',
    xSocialprofile: 'Social profile',
    xAbdate: 'Date',
    xAbrelatednames: 'Related to',
    uid: 'ID',
    xAbuid: 'ID',
    rev: 'Time of last edit',
    prodid: 'Exporting app',
  },
  formatLabeledText,
  dateOrder: {
    formatQuestion: date => `Which day is ${date}?`,
    formatScope: title => `Every date under “${title}” is read the same way.`,
    missing: 'Choose how to read the dates',
  },
  source: {
    change: 'Change',
    formatRowCount: rowCount => formatCount(rowCount, 'row'),
    formatContactCount: contactCount => formatCount(contactCount, 'contact'),
    formatSheet: sheetName => `Sheet “${sheetName}”`,
    formatOtherSheets: sheetNames => `Sheets left out: ${sheetNames.join(', ')}`,
    contactFields: 'Contact details and notes',
  },
  columns: {
    title: 'Match columns',
    message: 'Tap a column to choose where it goes. Any without a match go into the client’s notes.',
    ignored: 'Leave out',
    allMatched: 'Nothing left out',
    formatIgnored: titles => `Left out: ${titles.join(', ')}`,
    formatUntitled: columnNumber => `Column ${columnNumber}`,
    missingName: 'Which column has the names? Choose it in Match columns.',
  },
  filters: {
    label: 'Show',
    additions: 'To add',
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
    formatLastVisit: date => `Last visit ${date}`,
    formatSamePhone: clientName => `${clientName} has this number too.`,
    sameName: 'Another client has this name, with other details.',
    allergyFlag: 'Allergy warning',
    keepSeparate: 'Add as a separate client',
    existingClient: 'Already in your book.',
    formatRepeatedEntry: originalLabel => `Looks like the same person as ${originalLabel.toLowerCase()}.`,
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
    titles: {saving: 'Adding your clients', undoing: 'Undoing the import'},
    inProgress: 'Almost done. This takes a few seconds.',
    formatProgress: (doneCount, totalCount) => `${doneCount.toLocaleString('en')} of ${formatClientCount(totalCount)}`,
    formatPartialFailure: savedCount => `${formatCount(savedCount, 'client was', 'clients were')} added.`,
  },
  result: {
    formatTitle: clientCount => `${formatClientCount(clientCount)} added`,
    formatMessage: allergyCount => {
      const allergies =
        allergyCount > 0 ? ` ${formatCount(allergyCount, 'client has', 'clients have')} an allergy flag.` : '';
      return `Saved on this phone, and backed up whenever you’re online.${allergies}`;
    },
    undo: 'Undo import',
    action: 'See your clients',
  },
  undone: {
    formatTitle: clientCount => `${formatClientCount(clientCount)} removed`,
    formatMessage: keptCount =>
      keptCount > 0
        ? `${formatCount(keptCount, 'client stays', 'clients stay')}, because you’ve added to their records since.`
        : 'Your book is as it was before the import.',
  },
};
