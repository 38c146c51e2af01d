import {useController} from 'react-hook-form';
import {SCHEMAS} from '../../../api/generated/constants';
import {DateField} from '../../../components/DateField';
import {Field} from '../../../components/Field';
import {FormTextField} from '../../../components/FormTextField';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {createMaxLengthRule} from '../../../domain/text';
import {strings} from '../../../strings';

const {properties} = SCHEMAS.PatchTestFields;
const {fields, results, productPlaceholder, notesPlaceholder} = strings.clients.patchTests;

const RESULT_OPTIONS = properties.result.enum.map(result => ({value: result, label: results[result]}));
const PRODUCT_NAME_RULES = {validate: createMaxLengthRule(properties.productName.maxLength)};
const NOTES_RULES = {validate: createMaxLengthRule(properties.notes.maxLength)};

/** @param {{control: import('react-hook-form').Control, setFocus: (fieldName: string) => void}} props */
export function PatchTestFields({control, setFocus}) {
  const dateField = useController({control, name: 'date'}).field;
  const resultField = useController({control, name: 'result'}).field;

  return (
    <>
      <DateField label={fields.date} value={dateField.value} onChange={dateField.onChange} />
      <Field label={fields.result}>
        <SegmentedControl
          canWrap
          label={fields.result}
          options={RESULT_OPTIONS}
          value={resultField.value}
          onChange={resultField.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name="productName"
        label={fields.productName}
        placeholder={productPlaceholder}
        rules={PRODUCT_NAME_RULES}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('notes')}
      />
      <FormTextField
        control={control}
        name="notes"
        label={fields.notes}
        placeholder={notesPlaceholder}
        rules={NOTES_RULES}
        multiline
      />
    </>
  );
}
