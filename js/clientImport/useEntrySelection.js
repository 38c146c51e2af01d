import {useState} from 'react';
import {useFreeLimits} from '../billing/useFreeLimits';
import {useToast} from '../components/ToastProvider';
import {strings} from '../strings';

/**
 * The additions that will be saved. When they exceed the free limit, none is selected until the user picks.
 *
 * @param {import('./plan/convertContact').ImportEntry[]} additions
 */
export function useEntrySelection(additions) {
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
