import {formatCount} from './formatCount';

export const recordSearch = {
  title: 'Sets and notes',
  label: 'Search sets and notes',
  placeholder: 'Style, batch or note',
  searching: 'Searching',
  readFailed: 'Couldn’t search your book',
  intro: {
    title: 'Find anything you wrote',
    message:
      'Search styles, glues, batches, products, reactions, patch tests, preferences, notes, health and allergies.',
  },
  noMatch: {
    title: 'Nothing found',
    message: 'No set, patch test or note on this phone matches. Check the spelling, or try fewer words.',
  },
  // Exactly these fields are searched, and a result quotes them in this order. A null label is omitted.
  searchedFieldLabels: {
    lashSet: {
      glue: null,
      glueBatch: null,
      styleName: null,
      reactionDetails: 'Reaction',
      products: 'Products',
      notes: 'Set notes',
    },
    patchTest: {productName: 'Patch test', notes: 'Patch test notes'},
    client: {preferences: 'Preferences', notes: 'Notes', healthDetails: 'Health', allergyDetails: 'Allergy details'},
  },
  formatBottle: (glue, batch) => (batch ? `${glue ? `${glue} · batch` : 'Batch'} ${batch}` : glue),
  formatCounts: ({setCount, patchTestCount, clientCount}) =>
    [
      setCount > 0 && formatCount(setCount, 'set'),
      patchTestCount > 0 && formatCount(patchTestCount, 'patch test'),
      formatCount(clientCount, 'client'),
    ]
      .filter(Boolean)
      .join(' · '),
  formatTruncation: count => `These are the newest ${count}. Add a word to narrow the search.`,
};
