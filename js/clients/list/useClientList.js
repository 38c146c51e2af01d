import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {useToday} from '../../components/useToday';
import {useAccount} from '../../context';
import {parseQuery} from '../search/parseQuery';
import {useClientIndex} from '../useClientIndex';
import {groupEntriesByFilter} from './clientFilters';

/** Follows the store only while the screen is focused, so a save on another screen does not render the list. */
function useEntriesWhileFocused(getEntries) {
  const {store} = useAccount();
  const [entries, setEntries] = useState(getEntries);

  useFocusEffect(
    useCallback(() => {
      setEntries(getEntries());
      // The index subscribed first, so it has seen each event before this listener runs.
      return store.subscribe(() => setEntries(getEntries()));
    }, [store, getEntries]),
  );

  return entries;
}

/** The query and filter of the Client list, and the entries that they select. A search covers every client. */
export function useClientList() {
  const {getEntries, searchEntries} = useClientIndex();
  const entries = useEntriesWhileFocused(getEntries);
  const today = useToday();
  const [query, setQuery] = useState('');
  const [chosenFilterName, setFilterName] = useState('all');

  // Not deferred: FlashList resizes its layouts during render, and throws when that render is interrupted.
  const trimmedQuery = query.trim();
  const terms = useMemo(() => parseQuery(trimmedQuery), [trimmedQuery]);
  const entriesByFilter = useMemo(() => groupEntriesByFilter(entries, today), [entries, today]);
  const filterName = chosenFilterName in entriesByFilter ? chosenFilterName : 'all';
  // An emptied filter loses its chip, and must not be selected again when the chip returns.
  if (filterName !== chosenFilterName) {
    setFilterName(filterName);
  }
  const visibleEntries = useMemo(
    () => (terms.length > 0 ? searchEntries(entries, terms) : entriesByFilter[filterName]),
    [searchEntries, entries, entriesByFilter, terms, filterName],
  );

  const hasClients = entries.length > 0;
  return {today, hasClients, query, setQuery, terms, filterName, setFilterName, entriesByFilter, visibleEntries};
}
