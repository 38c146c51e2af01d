import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Avatar} from '../components/Avatar';
import {ListRow} from '../components/ListRow';
import {Sheet} from '../components/Sheet';
import {Text} from '../components/Text';
import {formatAge, getToday} from '../domain/dates';
import {joinDetails} from '../sets/joinDetails';
import {strings} from '../strings';
import {SPACING} from '../theme';
import {ArchivedBadge, useIsAvatarVisible} from './partials/ClientCardRow';
import {parseQuery} from './search/parseQuery';
import {SearchField} from './search/SearchField';
import {useClientIndex} from './useClientIndex';

const MAX_ROW_COUNT = 20;
// The search field stays where it is while the results shrink.
const MIN_WINDOW_HEIGHT_RATIO = 0.6;

/** What tells two clients with one name apart. */
function describeEntry({client, summary}) {
  const {list, detail} = strings.clients;
  const history = summary
    ? [detail.formatSetCount(summary.setCount), formatAge(summary.lastSetAt, getToday())]
    : [list.noSets];
  return joinDetails([client.phone ?? client.email, ...history]);
}

function ClientSearch({clientIndex, excludedClientId, onSelect}) {
  const minHeight = useWindowDimensions().height * MIN_WINDOW_HEIGHT_RATIO;
  const isAvatarVisible = useIsAvatarVisible();
  const [query, setQuery] = useState('');
  const entries = clientIndex
    .searchEntries(clientIndex.getEntries(), parseQuery(query))
    .filter(({client}) => client.id !== excludedClientId);
  const {picker, search} = strings.clients;
  const emptyMessage = query.trim() ? search.noMatchMessage : picker.noOtherClients;

  return (
    <>
      <SearchField query={query} onChange={setQuery} />
      <View style={[styles.rows, {minHeight}]}>
        {entries.slice(0, MAX_ROW_COUNT).map(entry => (
          <ListRow
            key={entry.client.id}
            title={entry.client.name}
            description={describeEntry(entry)}
            leading={isAvatarVisible && <Avatar id={entry.client.id} name={entry.client.name} size={40} />}
            trailing={entry.client.isArchived && <ArchivedBadge />}
            onPress={() => onSelect(entry.client)}
          />
        ))}
        {(entries.length === 0 || entries.length > MAX_ROW_COUNT) && (
          <Text color="onSurfaceVariant" isCentered style={styles.message}>
            {entries.length === 0 ? emptyMessage : picker.formatMore(entries.length - MAX_ROW_COUNT)}
          </Text>
        )}
      </View>
    </>
  );
}

/**
 * Chooses a client, archived or not, with the search of the Client list. It closes when one is chosen.
 *
 * @param {object} props Also takes the props of `Sheet`.
 * @param {string} props.excludedClientId
 * @param {(client: import('../Types').Client) => void} props.onSelect
 */
export function ClientPickerSheet({excludedClientId, onSelect, onDismiss, ...sheetProps}) {
  const clientIndex = useClientIndex();

  function selectClient(client) {
    onDismiss();
    onSelect(client);
  }

  return (
    <Sheet onDismiss={onDismiss} {...sheetProps}>
      <ClientSearch clientIndex={clientIndex} excludedClientId={excludedClientId} onSelect={selectClient} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: {marginHorizontal: -SPACING.lg},
  message: {padding: SPACING.lg},
});
