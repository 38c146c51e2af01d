import {memo} from 'react';
import {Badge} from '../../../components/Badge';
import {useIsLargeText} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {isFlagged} from '../../../domain/allergies';
import {countDaysBetween, formatAge} from '../../../domain/dates';
import {getSetTypeLabel, isInfillDue} from '../../../domain/setSummary';
import {joinDetails} from '../../../sets/joinDetails';
import {strings} from '../../../strings';
import {ClientCardRow} from '../../partials/ClientCardRow';
import {highlightMatches} from '../../search/highlightMatches';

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
  const {nameSegments, contactSegments} = highlightMatches(client, terms);
  const age = summary && (isAgeInDays ? formatDayCount : formatAge)(summary.lastSetAt, today);
  const isDue = !client.isArchived && isInfillDue(summary, today);
  const ageText = age && (
    <Text variant="caption" color="onSurfaceVariant">
      {age}
    </Text>
  );

  return (
    <ClientCardRow
      client={client}
      nameSegments={nameSegments}
      warningLabel={isFlagged(client) && strings.common.allergy.title}
      subtitleSegments={contactSegments ?? [{text: formatLastSet(summary, isFirstSync), isMatch: false}]}
      subtitleLineCount={isLargeText ? 2 : 1}
      trailing={isDue ? <Badge label={age} tone="warning" /> : ageText}
      trailingLabels={[age, isDue && strings.clients.list.infillDue]}
      isFirst={isFirst}
      isLast={isLast}
      onPress={() => onOpen(client.id)}
    />
  );
});
