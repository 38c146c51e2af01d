import {groupEntriesByFilter} from '../clientFilters';

const TODAY = '2027-01-10';

function createEntry(name, {lastSetAt = '', hasPendingPatchTest = false, ...fields} = {}) {
  const summary = lastSetAt ? {lastSetAt, type: 'classic'} : undefined;
  return {client: {name, ...fields}, foldedName: name, lastSetAt, summary, hasPendingPatchTest};
}

function listNames(entries, filterName) {
  return groupEntriesByFilter(entries, TODAY)[filterName].map(entry => entry.client.name);
}

test('Infill due puts the oldest set first', () => {
  const entries = [createEntry('Amara', {lastSetAt: '2026-12-27'}), createEntry('Zoë', {lastSetAt: '2026-12-13'})];
  expect(listNames(entries, 'infillDue')).toEqual(['Zoë', 'Amara']);
});

test('Lapsed holds the clients whose last set is 29 to 180 days old', () => {
  const entries = [
    createEntry('28 days', {lastSetAt: '2026-12-13'}),
    createEntry('29 days', {lastSetAt: '2026-12-12'}),
    createEntry('180 days', {lastSetAt: '2026-07-14'}),
    createEntry('181 days', {lastSetAt: '2026-07-13'}),
    createEntry('No set'),
  ];
  expect(listNames(entries, 'lapsed')).toEqual(['29 days', '180 days']);
});

test('Allergies holds a client whose details were written only on another device', () => {
  const entry = createEntry('Mara', {supersededValues: [{field: 'allergyDetails', value: 'Latex'}]});
  expect(listNames([entry], 'allergies')).toEqual(['Mara']);
});

test('Lapsed, Patch test pending and Archived are left out while they are empty', () => {
  expect(Object.keys(groupEntriesByFilter([createEntry('Mara')], TODAY))).toEqual(['all', 'infillDue', 'allergies']);
});

test('an archived client is in no other filter', () => {
  const entry = createEntry('Mara', {
    isArchived: true,
    hasAllergy: true,
    hasPendingPatchTest: true,
    lastSetAt: '2026-12-20',
  });
  expect(groupEntriesByFilter([entry], TODAY)).toEqual({all: [], infillDue: [], allergies: [], archived: [entry]});
});
