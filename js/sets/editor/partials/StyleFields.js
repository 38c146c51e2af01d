import {memo} from 'react';
import {useController} from 'react-hook-form';
import {DateField} from '../../../components/DateField';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {getVisitTypeLabel} from '../../../domain/setSummary';
import {strings} from '../../../strings';
import {createDateRules} from '../fieldRules';
import {SET_PROPERTIES} from '../formValues';
import {FieldRow} from './FieldRow';
import {SetTextField} from './SetTextField';
import {Suggestions} from './Suggestions';
import {TypeChips} from './TypeChips';

const VISIT_TYPE_OPTIONS = SET_PROPERTIES.visitType.enum.map(value => ({value, label: getVisitTypeLabel(value)}));

export const StyleFields = memo(({form, recentValues, savedDate}) => {
  const {control} = form;
  const date = useController({control, name: 'date', rules: createDateRules(savedDate)});
  const visitType = useController({control, name: 'visitType'});
  const {fields} = strings.sets;
  return (
    <>
      <FieldRow widthRatios={[0, 1]}>
        <DateField
          label={fields.date.label}
          value={date.field.value}
          error={date.fieldState.error?.message}
          onChange={date.field.onChange}
        />
        <SetTextField control={control} name="styleName" enterKeyHint="done" />
      </FieldRow>
      <Suggestions form={form} name="styleName" recentValues={recentValues} />
      <SegmentedControl
        label={fields.visitType.label}
        options={VISIT_TYPE_OPTIONS}
        value={visitType.field.value}
        onChange={visitType.field.onChange}
      />
      <TypeChips control={control} />
    </>
  );
});
