import {memo} from 'react';
import {useController} from 'react-hook-form';
import {DateField} from '../../../components/DateField';
import {LASH_SET_FIELDS} from '../../../domain/lashSetFields';
import {createDateRules} from '../formValues';
import {FieldRow} from './FieldRow';
import {SetTextField} from './SetTextField';
import {Suggestions} from './Suggestions';

export const StyleFields = memo(({form, recentValues, savedDate}) => {
  const {control} = form;
  const {field, fieldState} = useController({control, name: 'date', rules: createDateRules(savedDate)});
  return (
    <>
      <FieldRow widthRatios={[0, 1]}>
        <DateField
          label={LASH_SET_FIELDS.date.label}
          value={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
        <SetTextField control={control} name="styleName" />
      </FieldRow>
      <Suggestions form={form} name="styleName" values={recentValues.styleName} />
    </>
  );
});
