import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {CLIENT_FIELDS} from '../../../domain/clientFields';
import {formatEyesAndLashes} from '../../formatEyesAndLashes';

const COLLAPSED_LINE_COUNT = 2;

/**
 * Preferences and notes, which expand on a tap, with eye shape and lash condition. Renders nothing when all are empty.
 *
 * @param {{client: import('../../../Types').Client}} props
 */
export function ClientNotesCard({client}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const fieldNames = ['preferences', 'notes'].filter(fieldName => client[fieldName]);
  const eyesAndLashes = formatEyesAndLashes(client);
  if (fieldNames.length === 0 && !eyesAndLashes) {
    return null;
  }

  const expansionProps = {'aria-expanded': isExpanded, onPress: () => setIsExpanded(!isExpanded)};
  return (
    <Card style={styles.card} {...(fieldNames.length > 0 && expansionProps)}>
      {fieldNames.map(fieldName => (
        <View key={fieldName}>
          <Text variant="label" color="onSurfaceVariant">
            {CLIENT_FIELDS[fieldName].label}
          </Text>
          <Text numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>{client[fieldName]}</Text>
        </View>
      ))}
      {eyesAndLashes && (
        <Text variant="caption" color="onSurfaceVariant">
          {eyesAndLashes}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6, paddingVertical: 10},
});
