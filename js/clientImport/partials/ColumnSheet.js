import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {Icon} from '../../components/Icon';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {strings} from '../../strings';
import {SPACING} from '../../theme';
import {IMPORT_FIELDS} from '../file/columnMatching';

const FIELD_OPTIONS = [null, ...IMPORT_FIELDS];

/** @param {import('../file/buildTable').Column} column */
export function getColumnTitle({title, index}) {
  return title || strings.clientImport.columns.formatUntitled(index + 1);
}

function getFieldLabel(field) {
  return strings.clientImport.fields[field] ?? strings.clientImport.columns.ignored;
}

function ColumnRow({column, isExpanded, onPress, onSelectField}) {
  const title = getColumnTitle(column);
  const fieldLabel = getFieldLabel(column.field);
  return (
    <>
      <Divider bold />
      <Touchable aria-label={`${title}: ${fieldLabel}`} aria-expanded={isExpanded} onPress={onPress} style={styles.row}>
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {column.sampleCell}
          </Text>
        </View>
        <Badge label={fieldLabel} tone={column.field ? 'primary' : 'neutral'} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="onSurfaceVariant" />
      </Touchable>
      {isExpanded && (
        <View style={styles.options}>
          <ChipRow isWrapped role="radiogroup" aria-label={title}>
            {FIELD_OPTIONS.map(field => (
              <Chip
                key={field}
                label={getFieldLabel(field)}
                isSelected={field === column.field}
                onPress={() => onSelectField(field)}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </>
  );
}

export function ColumnSheet({isVisible, columns, onMatchColumn, onDismiss}) {
  const [expandedIndex, setExpandedIndex] = useState(null);

  function selectField(field) {
    onMatchColumn(expandedIndex, field);
    setExpandedIndex(null);
  }

  return (
    <Sheet isVisible={isVisible} title={strings.clientImport.columns.title} onDismiss={onDismiss}>
      <Text color="onSurfaceVariant">{strings.clientImport.columns.message}</Text>
      <View>
        {columns.map(column => (
          <ColumnRow
            key={column.index}
            column={column}
            isExpanded={column.index === expandedIndex}
            onPress={() => setExpandedIndex(column.index === expandedIndex ? null : column.index)}
            onSelectField={selectField}
          />
        ))}
      </View>
      <Button label={strings.common.done} onPress={onDismiss} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm},
  text: {flex: 1},
  options: {paddingBottom: SPACING.sm},
});
