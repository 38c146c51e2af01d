import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Badge} from '../../../components/Badge';
import {useIsLargeText, useIsSmallPhone} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {isFlagged} from '../../../domain/allergies';
import {countDaysBetween, formatAge} from '../../../domain/dates';
import {getSetTypeLabel, isInfillDue} from '../../../domain/setSummary';
import {joinDetails} from '../../../sets/joinDetails';
import {strings} from '../../../strings';
import {SPACING} from '../../../theme';
import {highlightMatches} from '../../search/highlightMatches';
import {HighlightedText} from '../../search/HighlightedText';
import {CardSegment} from './CardSegment';

function formatLastSet(summary, isFirstSync) {
  if (summary) {
    return joinDetails([summary.styleName, getSetTypeLabel(summary.type)]);
  }
  return isFirstSync ? strings.clients.list.setsNotLoaded : strings.clients.list.noSets;
}

function formatDayCount(date, today) {
  return strings.clients.list.formatDayCount(countDaysBetween(date, today));
}

/**
 * @param {object} props
 * @param {import('../../clientIndex').ClientEntry} props.entry
 * @param {string[]} props.terms The search terms to highlight.
 * @param {string} props.today
 * @param {boolean} props.isAgeInDays
 * @param {boolean} props.isFirstSync
 * @param {boolean} props.isFirst
 * @param {boolean} props.isLast
 * @param {(clientId: string) => void} props.onOpen
 */
export const ClientRow = memo(function ClientRow({
  entry,
  terms,
  today,
  isAgeInDays,
  isFirstSync,
  isFirst,
  isLast,
  onOpen,
}) {
  const {client, summary} = entry;
  const isLargeText = useIsLargeText();
  const isSmallPhone = useIsSmallPhone();
  const {nameSegments, contactSegments} = highlightMatches(client, terms);
  const subtitleSegments = contactSegments ?? [{text: formatLastSet(summary, isFirstSync), isMatch: false}];
  const age = summary && (isAgeInDays ? formatDayCount : formatAge)(summary.lastSetAt, today);
  const hasAllergy = isFlagged(client);
  const isDue = !client.isArchived && isInfillDue(summary, today);
  const labelParts = [
    client.name,
    hasAllergy && strings.common.allergy.title,
    client.isArchived && strings.clients.archive.badge,
    subtitleSegments.map(segment => segment.text).join(''),
    age,
    isDue && strings.clients.list.infillDue,
  ];

  return (
    <CardSegment
      isFirst={isFirst}
      isLast={isLast}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onOpen(client.id)}>
      {!isLargeText && !isSmallPhone && <Avatar id={client.id} name={client.name} />}
      <View style={styles.text}>
        <HighlightedText segments={nameSegments} variant="rowTitle" numberOfLines={2} style={styles.name} />
        {hasAllergy && <Badge label={strings.common.allergy.title} tone="allergy" icon="alert" />}
        {client.isArchived && <Badge label={strings.clients.archive.badge} tone="neutral" icon="archive-outline" />}
        <HighlightedText
          segments={subtitleSegments}
          color="onSurfaceVariant"
          numberOfLines={isLargeText ? 2 : 1}
          style={styles.subtitle}
        />
      </View>
      {isDue && <Badge label={age} tone="warning" />}
      {summary && !isDue && (
        <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.5}>
          {age}
        </Text>
      )}
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  text: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: 2},
  name: {flexShrink: 1},
  subtitle: {width: '100%'},
});
