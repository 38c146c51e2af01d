import {formatCount} from './formatCount';

function formatDeleteMessage({setCount, photoCount, patchTestCount}) {
  const items = [
    setCount > 0 && formatCount(setCount, 'set'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
    patchTestCount > 0 && formatCount(patchTestCount, 'patch test'),
  ].filter(Boolean);
  if (items.length === 0) {
    return 'This deletes the record from all your devices. It can’t be undone.';
  }
  const itemList = items.length === 1 ? items[0] : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
  return `This also deletes ${itemList} from all your devices. It can’t be undone.`;
}

export const clients = {
  list: {
    title: 'Clients',
    settings: 'Settings',
    newClient: 'New client',
    noSets: 'No sets yet',
    setsNotLoaded: 'History not loaded yet',
    infillDue: 'Infill due',
    formatDayCount: dayCount => formatCount(dayCount, 'day'),
  },
  search: {
    label: 'Search clients',
    placeholder: 'Name, phone, email or @handle',
    clear: 'Clear search',
    formatMatchCount: matchCount => formatCount(matchCount, 'match', 'matches'),
    noMatchTitle: 'No match',
    noMatchMessage: 'Nobody in your book matches that name, number or handle.',
    formatAdd: query => `Add “${query}”`,
  },
  filters: {
    label: 'Filter clients',
    names: {
      all: 'All',
      infillDue: 'Infill due',
      allergies: 'Allergies',
      patchTestPending: 'Patch test pending',
      lapsed: 'Lapsed',
      archived: 'Archived',
    },
    show: {all: 'Show all clients', archived: 'Show archived clients'},
    empty: {
      all: {title: 'Everyone is archived', message: 'Restore a client from her page, or add a new one.'},
      infillDue: {title: 'No infills due', message: 'Clients show here 2 to 4 weeks after their last set.'},
      allergies: {title: 'No allergies flagged', message: 'Clients show here when you turn on “Has an allergy”.'},
    },
  },
  empty: {
    title: 'No clients yet',
    message: 'A name is all you need. Add maps, photos and allergies as you go.',
    add: 'Add client',
    import: 'Import clients',
  },
  form: {
    newTitle: 'New client',
    editTitle: 'Edit client',
    save: 'Save client',
    preferencesPlaceholder: 'Look, length, comfort',
    notesPlaceholder: 'Anything to remember next time',
    eyesAndLashes: 'Eyes and lashes',
    eyesAndLashesPlaceholder: 'Eye shape and lash condition',
  },
  fields: {
    name: 'Name',
    hasAllergy: 'Has an allergy',
    allergyDetails: 'Allergy details',
    phone: 'Phone',
    email: 'Email',
    handle: 'Social handle',
    preferences: 'Preferences',
    notes: 'Notes',
    eyeShape: 'Eye shape',
    lashCondition: 'Lash condition',
  },
  eyeShapes: {
    almond: 'Almond',
    round: 'Round',
    hooded: 'Hooded',
    monolid: 'Monolid',
    upturned: 'Upturned',
    downturned: 'Downturned',
    deep_set: 'Deep-set',
    close_set: 'Close-set',
    wide_set: 'Wide-set',
  },
  lashConditions: {fine: 'Fine', average: 'Average', strong: 'Strong', sparse: 'Sparse', damaged: 'Damaged'},
  healthConditions: {
    contact_lenses: 'Contact lenses',
    glasses: 'Glasses',
    dry_eyes: 'Dry eyes',
    watery_eyes: 'Watery eyes',
    eye_surgery: 'Eye surgery',
    eye_infection: 'Eye infection',
    pregnant: 'Pregnant',
    medication: 'Medication',
  },
  formatMinorAge: ageYears => `Under 18 (age ${ageYears})`,
  formatEyeShape: eyeShapeLabel => `${eyeShapeLabel} eyes`,
  formatLashCondition: lashConditionLabel => `${lashConditionLabel} lashes`,
  errors: {
    nameRequired: 'Enter a name',
    invalidPhone: 'Enter 7 to 20 characters: digits, spaces, +, - or ( )',
    invalidEmail: 'Enter an email like name@example.com',
    notProfileLink: 'This link isn’t to a profile. Paste her profile’s link, or type her handle.',
    formatTooLong: (maxLength, excessLength) =>
      `Keep this to ${formatCount(maxLength, 'character')}. It’s ${excessLength} over.`,
  },
  allergy: {
    detailsPlaceholder: 'What causes a reaction?',
    detailsPrompt: 'Add details so you know what to avoid. You can still save without them.',
    commonAllergens: ['Latex', 'Cyanoacrylate', 'Carbon black', 'Formaldehyde', 'Gel pads', 'Tape'],
    formatAddAllergen: allergen => `Add ${allergen}`,
    turnOff: {
      title: 'Turn off the allergy warning?',
      message: 'The red warning will no longer show for this client. Any details you wrote are kept.',
      confirmLabel: 'Turn off warning',
      cancelLabel: 'Keep warning',
    },
  },
  duplicate: {
    formatMessage: {
      name: clientName => `${clientName} is already in your book.`,
      phone: clientName => `${clientName} has this number too.`,
      email: clientName => `${clientName} has this email too.`,
    },
    open: 'Open',
  },
  picker: {
    noOtherClients: 'There is no other client in your book yet.',
    formatMore: clientCount => `Search to find ${formatCount(clientCount, 'more client')}.`,
  },
  archive: {
    badge: 'Archived',
  },
  deletion: {
    action: 'Delete client',
    cancel: 'Keep client',
    formatTitle: clientName => `Delete ${clientName}?`,
    formatMessage: formatDeleteMessage,
  },
  detail: {
    edit: 'Edit client',
    shareRecord: 'Share client record',
    contactActions: {call: 'Call', text: 'Text', email: 'Email', profile: 'Profile'},
    formatSetCount: setCount => formatCount(setCount, 'set'),
    noPatchTest: 'No patch test yet',
    noSetsTitle: 'No sets yet',
    noSetsMessage: 'Record the first set, and its map and photos will be here next time.',
    newSet: 'New set',
    repeatLastSet: 'Repeat last set',
    readFailed: 'Couldn’t open this client’s history on this phone.',
  },
  deleted: {
    title: 'This client was deleted',
    message: 'The record was deleted on another device, along with its sets and photos.',
    action: 'Back to clients',
  },
  patchTests: {
    title: 'Patch tests',
    add: 'Add patch test',
    emptyTitle: 'No patch tests yet',
    emptyMessage: 'Keep the date, product and result of each test, ready for when your insurer asks.',
    readFailedTitle: 'Couldn’t open her patch tests',
    newTitle: 'New patch test',
    editTitle: 'Edit patch test',
    save: 'Save patch test',
    delete: 'Delete patch test',
    fields: {date: 'Date', result: 'Result', productName: 'Product', notes: 'Notes'},
    productPlaceholder: 'Glue, tint or lift lotion',
    notesPlaceholder: 'Where you applied it, and what you saw',
    results: {pending: 'Pending', passed: 'Passed', reacted: 'Reacted', declined: 'Declined'},
    deletion: {
      title: 'Delete this patch test?',
      message: 'Its date, result and notes are deleted from all your devices. It can’t be undone.',
      confirmLabel: 'Delete test',
      cancelLabel: 'Keep test',
    },
    allergyOffer: {
      turnOn: {title: 'Turn on the allergy warning?', confirmLabel: 'Turn on warning'},
      extend: {title: 'Add this to the allergy warning?', confirmLabel: 'Add to warning'},
      formatMessage: (clientName, productName) =>
        productName
          ? `You’ll see a red warning about ${productName} whenever you open ${clientName}.`
          : `You’ll see a red warning whenever you open ${clientName}.`,
      cancel: 'Not now',
      failed: 'The patch test is saved, but the allergy warning isn’t. Add it in Edit client.',
    },
  },
};
