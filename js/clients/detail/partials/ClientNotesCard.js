import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {joinDetails} from '../../../sets/joinDetails';
import {strings} from '../../../strings';
import {SPACING} from '../../../theme';

/** A value from a newer release is left out. */
function formatEyesAndLashes({eyeShape, lashCondition}) {
  const {eyeShapes, lashConditions, formatLashCondition} = strings.clients;
  return joinDetails([
    eyeShapes[eyeShape],
    lashConditions[lashCondition] && formatLashCondition(lashConditions[lashCondition]),
  ]);
}

function listItems(client) {
  const {fields, detail} = strings.clients;
  return [
    {label: fields.preferences, text: client.preferences},
    {label: fields.notes, text: client.notes},
    {label: detail.health, text: client.healthDetails},
    {label: detail.eyes, text: formatEyesAndLashes(client)},
  ].filter(({text}) => text);
}

/** Leaves room for the last set under a full card. */
function countCollapsedLines(index, itemCount) {
  return index === 0 || itemCount <= 2 ? 2 : 1;
}

/**
 * Preferences, notes, health details and eyes, which expand on a tap. Renders nothing when all are empty.
 *
 * @param {{client: import('../../../Types').Client, isAlwaysExpanded?: boolean}} props
 */
export function ClientNotesCard({client, isAlwaysExpanded = false}) {
  const [isExpanded, setIsExpanded] = useState(isAlwaysExpanded);
  const items = listItems(client);
  if (items.length === 0) {
    return null;
  }

  const expansionProps = {'aria-expanded': isExpanded, onPress: () => setIsExpanded(!isExpanded)};
  return (
    <Card style={[styles.card, isExpanded && styles.expanded]} {...(!isAlwaysExpanded && expansionProps)}>
      {items.map(({label, text}, index) => (
        <Text key={label} numberOfLines={isExpanded ? undefined : countCollapsedLines(index, items.length)}>
          <Text variant="bodyStrong" color="onSurfaceVariant">
            {label}
          </Text>{' '}
          {isExpanded ? text : text.replace(/\s*\n\s*/g, ' · ')}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {justifyContent: 'center', minHeight: 44, paddingVertical: SPACING.sm},
  expanded: {gap: SPACING.sm, paddingVertical: SPACING.md},
});
