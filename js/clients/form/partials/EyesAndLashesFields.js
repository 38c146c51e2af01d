import {useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {Field} from '../../../components/Field';
import {Icon} from '../../../components/Icon';
import {ListCard} from '../../../components/ListCard';
import {ListRow} from '../../../components/ListRow';
import {CLIENT_FIELDS} from '../../../domain/clientFields';
import {strings} from '../../../strings';
import {SPACING} from '../../../theme';
import {formatEyesAndLashes} from '../../formatEyesAndLashes';

/** Pressing the selected chip clears the field. */
function OptionalChoiceField({field}) {
  const {label, optionLabels} = CLIENT_FIELDS[field.name];
  return (
    <Field label={label}>
      <ChipRow isWrapped role="radiogroup" aria-label={label}>
        {Object.keys(optionLabels).map(option => (
          <Chip
            key={option}
            label={optionLabels[option]}
            isSelected={option === field.value}
            onPress={() => field.onChange(option === field.value ? null : option)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

/** @param {{control: import('react-hook-form').Control, onExpand: () => void}} props `onExpand` runs once the options are laid out. */
export function EyesAndLashesFields({control, onExpand}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const eyeShapeField = useController({control, name: 'eyeShape'}).field;
  const lashConditionField = useController({control, name: 'lashCondition'}).field;
  const {form} = strings.clients;
  const summary = formatEyesAndLashes({eyeShape: eyeShapeField.value, lashCondition: lashConditionField.value});

  return (
    <ListCard>
      <ListRow
        icon="eye-outline"
        title={form.eyesAndLashes}
        description={summary ?? form.eyesAndLashesPlaceholder}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="onSurfaceVariant" />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View onLayout={onExpand} style={styles.fields}>
          <OptionalChoiceField field={eyeShapeField} />
          <OptionalChoiceField field={lashConditionField} />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  fields: {gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
