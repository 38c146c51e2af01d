import {useNavigation} from '@react-navigation/native';
import {useWindowDimensions} from 'react-native';
import {useFreeLimits} from '../../../billing/useFreeLimits';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {useIsFirstSync} from '../../../context';
import {EyeIllustration} from '../../../lashMap/EyeIllustration';
import {strings} from '../../../strings';
import {FirstSyncState} from '../../../syncStatus/FirstSyncProgress';
import {getPrefillFromQuery} from '../../search/parseQuery';
import {SyncRefreshControl} from './SyncRefreshControl';

const FILTER_ICONS = {all: 'archive-outline', infillDue: 'calendar-check-outline', allergies: 'alert-outline'};
const MAX_QUOTED_QUERY_LENGTH = 24;
const MAX_ILLUSTRATION_WIDTH = 250;
const ILLUSTRATION_WINDOW_HEIGHT_RATIO = 0.29;

function truncateQuery(query) {
  const characters = Array.from(query);
  return characters.length > MAX_QUOTED_QUERY_LENGTH
    ? `${characters.slice(0, MAX_QUOTED_QUERY_LENGTH).join('')}…`
    : query;
}

function RefreshableState(emptyStateProps) {
  return <EmptyState refreshControl={<SyncRefreshControl />} {...emptyStateProps} />;
}

function NoMatchState({query, onAddClient}) {
  const navigation = useNavigation();
  const {noMatchTitle, noMatchMessage, formatAdd} = strings.clients.search;
  return (
    <RefreshableState icon="account-search-outline" title={noMatchTitle} message={noMatchMessage}>
      <Button
        label={formatAdd(truncateQuery(query.trim()))}
        icon="plus"
        onPress={() => onAddClient(getPrefillFromQuery(query))}
      />
      <Button
        label={strings.recordSearch.label}
        icon="text-search"
        variant="text"
        onPress={() => navigation.navigate('RecordSearch', {query})}
      />
    </RefreshableState>
  );
}

function NoClientsState({onAddClient}) {
  const navigation = useNavigation();
  const width = Math.min(useWindowDimensions().height * ILLUSTRATION_WINDOW_HEIGHT_RATIO, MAX_ILLUSTRATION_WIDTH);
  const {empty} = strings.clients;
  return (
    <RefreshableState illustration={<EyeIllustration width={width} />} title={empty.title} message={empty.message}>
      <Button label={empty.add} icon="plus" onPress={() => onAddClient()} />
      <Button label={empty.import} variant="text" isCompact onPress={() => navigation.navigate('ClientImport')} />
    </RefreshableState>
  );
}

/**
 * Explains why the Client list has no rows, and offers the next step.
 *
 * @param {object} props
 * @param {string | null} props.query Null when no search is active.
 * @param {import('../clientFilters').FilterName | null} props.filterName Null when there is no client.
 * @param {(filterName: import('../clientFilters').FilterName) => void} props.onSelectFilter
 */
export function EmptyClientList({query, filterName, onSelectFilter}) {
  const {openNewClientForm} = useFreeLimits();
  const isFirstSync = useIsFirstSync();
  if (query !== null) {
    return <NoMatchState query={query} onAddClient={openNewClientForm} />;
  }
  if (filterName !== null) {
    const nextFilterName = filterName === 'all' ? 'archived' : 'all';
    return (
      <RefreshableState icon={FILTER_ICONS[filterName]} {...strings.clients.filters.empty[filterName]}>
        <Button
          label={strings.clients.filters.show[nextFilterName]}
          variant="tonal"
          onPress={() => onSelectFilter(nextFilterName)}
        />
      </RefreshableState>
    );
  }
  return isFirstSync ? <FirstSyncState /> : <NoClientsState onAddClient={openNewClientForm} />;
}
