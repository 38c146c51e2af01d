import {xor} from 'es-toolkit';
import {useEffect, useMemo, useState} from 'react';
import {shallow} from 'zustand/vanilla/shallow';
import {useFreeLimits} from '../billing/useFreeLimits';
import {useToast} from '../components/ToastProvider';
import {useToday} from '../components/useToday';
import {useAccount} from '../context';
import {strings} from '../strings';
import {DATE_FIELDS} from './file/importDates';
import {readTableContacts} from './file/readTableContacts';
import {convertContact} from './plan/convertContact';
import {createImportPlan} from './plan/createImportPlan';

/** The live clients, which another device may add to. They are not followed while the import itself writes. */
function useExistingClients(isPaused) {
  const {store} = useAccount();
  const [clients, setClients] = useState(store.getClients);

  useEffect(() => {
    function refreshClients() {
      const liveClients = store.getClients();
      setClients(previousClients => (shallow(previousClients, liveClients) ? previousClients : liveClients));
    }

    if (isPaused) {
      return undefined;
    }
    refreshClients();
    return store.subscribe(refreshClients);
  }, [store, isPaused]);

  return clients;
}

/** @returns {[Set<number>, (number: number) => void]} A set of entry numbers, and a function that adds or removes one. */
function useNumberSet() {
  const [numbers, setNumbers] = useState(new Set());
  return [numbers, number => setNumbers(new Set(xor([...numbers], [number])))];
}

/**
 * The additions that will be saved. When they exceed the free limit, none is selected until the user picks.
 *
 * @param {import('./plan/convertContact').ImportEntry[]} additions
 */
function useEntrySelection(additions) {
  const {remainingClientCount} = useFreeLimits();
  const showToast = useToast();
  const [choicesByNumber, setChoicesByNumber] = useState(new Map());
  const isLimited = additions.length > remainingClientCount;

  const selectedEntries = new Set(
    additions.filter(entry => choicesByNumber.get(entry.number) ?? !isLimited).slice(0, remainingClientCount),
  );

  function toggleEntry(entry) {
    const isSelected = selectedEntries.has(entry);
    if (!isSelected && selectedEntries.size >= remainingClientCount) {
      showToast(strings.clientImport.limit.formatRemaining(remainingClientCount));
    } else {
      setChoicesByNumber(new Map(choicesByNumber).set(entry.number, !isSelected));
    }
  }

  function setAllSelected(isSelected) {
    setChoicesByNumber(new Map(additions.map(entry => [entry.number, isSelected])));
  }

  return {selectedEntries, toggleEntry, setAllSelected, isLimited, remainingClientCount};
}

/**
 * What importing `source` would do with the user's current choices.
 *
 * @param {import('./file/readImportFile').ImportSource} source
 * @param {{isPaused: boolean}} options
 */
export function useImportPlan({table, contacts}, {isPaused}) {
  const today = useToday();
  const existingClients = useExistingClients(isPaused);
  const [columns, setColumns] = useState(table?.columns ?? []);
  const [separateNumbers, toggleSeparate] = useNumberSet();
  const [unflaggedNumbers, toggleFlag] = useNumberSet();

  const entries = useMemo(
    () => (contacts ?? readTableContacts({rows: table.rows, columns})).map(contact => convertContact(contact, today)),
    [table, contacts, columns, today],
  );
  const plan = useMemo(
    () => createImportPlan(entries, {existingClients, separateNumbers, today}),
    [entries, existingClients, separateNumbers, today],
  );
  const selection = useEntrySelection(plan.additions);

  function updateColumn(columnIndex, properties) {
    setColumns(columns.map(column => (column.index === columnIndex ? {...column, ...properties} : column)));
  }

  return {
    plan,
    selection,
    columns,
    ambiguousColumns: columns.filter(column => DATE_FIELDS.includes(column.field) && column.ambiguousDate),
    updateColumn,
    choices: {separateNumbers, toggleSeparate, unflaggedNumbers, toggleFlag},
  };
}
