import {FormTextField} from '../../components/FormTextField';
import {CLIENT_FIELDS, createClientFieldRules} from '../../domain/clientFields';

// Autofill would offer the technician's own details, and autocorrect would alter names and addresses.
const SINGLE_LINE_PROPS = {autoComplete: 'off', autoCorrect: false, enterKeyHint: 'next', submitBehavior: 'submit'};

/** @param {{name: keyof typeof CLIENT_FIELDS, savedClient?: import('../../Types').Client}} props Also takes the props of `FormTextField`. */
export function ClientTextField({name, savedClient, ...fieldProps}) {
  return (
    <FormTextField
      name={name}
      label={CLIENT_FIELDS[name].label}
      rules={createClientFieldRules(name, savedClient)}
      {...(!fieldProps.multiline && SINGLE_LINE_PROPS)}
      {...fieldProps}
    />
  );
}
