import {useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {getSetTypeLabel} from '../../../domain/setSummary';
import {strings} from '../../../strings';
import {SPACING} from '../../../theme';
import {SET_PROPERTIES} from '../formValues';

export function TypeChips({control}) {
  const {field} = useController({control, name: 'type'});
  // A type from a newer release gets a chip too.
  const [types] = useState(() => [...new Set([...SET_PROPERTIES.type.enum, field.value])]);

  return (
    <View style={styles.chips}>
      <ChipRow isWrapped role="radiogroup" aria-label={strings.sets.fields.type.label}>
        {types.map(type => (
          <Chip
            key={type}
            label={getSetTypeLabel(type)}
            isSelected={type === field.value}
            onPress={() => field.onChange(type)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {marginVertical: -SPACING.xs},
});
