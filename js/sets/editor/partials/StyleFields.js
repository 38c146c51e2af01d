import {memo, useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {DateField} from '../../../components/DateField';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {getSetTypeLabel, getVisitTypeLabel} from '../../../domain/setSummary';
import {SPACING} from '../../../theme';
import {LASH_SET_FIELDS} from '../../lashSetFields';
import {createDateRules} from '../formValues';
import {FieldRow} from './FieldRow';
import {SetTextField} from './SetTextField';
import {Suggestions} from './Suggestions';

const VISIT_TYPE_OPTIONS = LASH_SET_FIELDS.visitType.enum.map(value => ({value, label: getVisitTypeLabel(value)}));

function TypeChips({control}) {
  const {field} = useController({control, name: 'type'});
  // A type from a newer release gets a chip too.
  const [types] = useState(() => [...new Set([...LASH_SET_FIELDS.type.enum, field.value])]);

  return (
    <View style={styles.chips}>
      <ChipRow isWrapped role="radiogroup" aria-label={LASH_SET_FIELDS.type.label}>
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

export const StyleFields = memo(({form, recentValues, savedDate}) => {
  const {control} = form;
  const date = useController({control, name: 'date', rules: createDateRules(savedDate)});
  const visitType = useController({control, name: 'visitType'});
  return (
    <>
      <FieldRow widthRatios={[0, 1]}>
        <DateField
          label={LASH_SET_FIELDS.date.label}
          value={date.field.value}
          error={date.fieldState.error?.message}
          onChange={date.field.onChange}
        />
        <SetTextField control={control} name="styleName" enterKeyHint="done" />
      </FieldRow>
      <Suggestions form={form} name="styleName" recentValues={recentValues} />
      <SegmentedControl
        label={LASH_SET_FIELDS.visitType.label}
        options={VISIT_TYPE_OPTIONS}
        value={visitType.field.value}
        onChange={visitType.field.onChange}
      />
      <TypeChips control={control} />
    </>
  );
});

const styles = StyleSheet.create({
  chips: {marginVertical: -SPACING.xs},
});
