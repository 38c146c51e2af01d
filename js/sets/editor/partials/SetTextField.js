import {FormTextField} from '../../../components/FormTextField';
import {strings} from '../../../strings';
import {createFieldRules} from '../fieldRules';
import {isIntegerField} from '../formValues';

/** A text or integer field of a set, with its label, unit, keypad and rules. Takes the props of `FormTextField`. */
export function SetTextField({name, ...fieldProps}) {
  const {label, placeholder, unit} = strings.sets.fields[name];
  return (
    <FormTextField
      name={name}
      label={label}
      placeholder={placeholder}
      suffix={unit}
      inputMode={isIntegerField(name) ? 'numeric' : 'text'}
      autoComplete="off"
      rules={createFieldRules(name)}
      {...fieldProps}
    />
  );
}
