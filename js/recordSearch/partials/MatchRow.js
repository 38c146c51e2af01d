import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {ReactionBadge} from '../../allergies/ReactionNotices';
import {ClientCardRow} from '../../clients/partials/ClientCardRow';
import {HighlightedText} from '../../clients/search/HighlightedText';
import {useIsLargeText} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useClient} from '../../context';
import {formatShortDate} from '../../domain/dates';
import {strings} from '../../strings';
import {quoteMatches} from '../matchRecords';

const ROUTE_NAMES = {lashSet: 'SetDetail', patchTest: 'PatchTests', client: 'ClientDetail'};

/**
 * @param {object} props
 * @param {import('../scanRecords').SearchResults['matches'][number]} props.match
 * @param {RegExp[]} props.patterns
 * @param {string} props.today
 * @param {boolean} props.isFirst
 * @param {boolean} props.isLast
 */
export const MatchRow = memo(function MatchRow({match: {entity, record, clientId}, patterns, today, isFirst, isLast}) {
  const navigation = useNavigation();
  const client = useClient(clientId);
  const isLargeText = useIsLargeText();
  // A deleted client leaves the results with the next scan.
  if (!client) {
    return null;
  }
  const segments = quoteMatches(entity, record, patterns);
  const date = record.date && formatShortDate(record.date, today);
  const hasReacted = Boolean(record.reactionDetails) || record.result === 'reacted';
  const labelParts = [
    client.name,
    hasReacted && strings.allergies.reacted,
    client.isArchived && strings.clients.archive.badge,
    segments.map(segment => segment.text).join(''),
    date,
  ];
  const routeParams = entity === 'lashSet' ? {clientId, lashSetId: record.id} : {clientId};
  const dateText = date && (
    <Text variant="caption" color="onSurfaceVariant" style={!isLargeText && styles.trailingDate}>
      {date}
    </Text>
  );

  return (
    <ClientCardRow
      client={client}
      title={
        <Text variant="rowTitle" numberOfLines={2}>
          {client.name}
        </Text>
      }
      badge={hasReacted && <ReactionBadge />}
      subtitle={<HighlightedText segments={segments} color="onSurfaceVariant" numberOfLines={3} />}
      trailing={dateText}
      isFirst={isFirst}
      isLast={isLast}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.push(ROUTE_NAMES[entity], routeParams)}
    />
  );
});

const styles = StyleSheet.create({
  trailingDate: {maxWidth: 64, textAlign: 'right'},
});
