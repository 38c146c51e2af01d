import {useNavigation} from '@react-navigation/native';
import {ListCard} from '../components/ListCard';
import {ListRow} from '../components/ListRow';
import {strings} from '../strings';

/**
 * Continues a search of the Client list in the sets and notes.
 *
 * @param {{query: string}} props
 */
export function RecordSearchRow({query}) {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon="text-search"
        title={strings.recordSearch.label}
        hasChevron
        onPress={() => navigation.navigate('RecordSearch', {query})}
      />
    </ListCard>
  );
}
