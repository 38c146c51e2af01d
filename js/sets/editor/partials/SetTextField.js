import {FormTextField} from '../../../components/FormTextField';
import {LASH_SET_FIELDS} from '../../../domain/lashSetFields';
import {createFieldRules, isIntegerField} from '../formValues';

/** The text or integer field `name` of a set, as its definition describes it. Takes the props of `FormTextField`. */
export function SetTextField({name, ...fieldProps}) {
  const field = LASH_SET_FIELDS[name];
  return (
    <FormTextField
      name={name}
      label={field.label}
      placeholder={field.placeholder}
      suffix={field.unit}
      multiline={field.isMultiline}
      inputMode={isIntegerField(field) ? 'numeric' : 'text'}
      enterKeyHint={field.isMultiline ? undefined : 'done'}
      autoComplete="off"
      rules={createFieldRules(name)}
      {...field.inputProps}
      {...fieldProps}
    />
  );
}
