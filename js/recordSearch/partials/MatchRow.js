import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {ReactionBadge} from '../../allergies/ReactionNotices';
import {CardSegment} from '../../clients/list/partials/CardSegment';
import {HighlightedText} from '../../clients/search/HighlightedText';
import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {useIsLargeText} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useClient} from '../../context';
import {formatShortDate} from '../../domain/dates';
import {strings} from '../../strings';
import {SPACING} from '../../theme';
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
    <CardSegment
      isFirst={isFirst}
      isLast={isLast}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.push(ROUTE_NAMES[entity], routeParams)}>
      <Avatar id={clientId} name={client.name} />
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
          {client.name}
        </Text>
        {hasReacted && <ReactionBadge />}
        {client.isArchived && <Badge label={strings.clients.archive.badge} tone="neutral" />}
        <HighlightedText segments={segments} color="onSurfaceVariant" numberOfLines={3} style={styles.excerpt} />
        {isLargeText && dateText}
      </View>
      {!isLargeText && dateText}
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  text: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: 2},
  name: {flexShrink: 1},
  excerpt: {width: '100%'},
  trailingDate: {maxWidth: 64, textAlign: 'right'},
});
