import {FormTextField} from '../../../components/FormTextField';
import {strings} from '../../../strings';
import {CLIENT_RULES} from '../clientFormValues';

// Autofill would offer the technician's own details, and autocorrect would alter names and addresses.
const SINGLE_LINE_PROPS = {autoComplete: 'off', autoCorrect: false, enterKeyHint: 'next', submitBehavior: 'submit'};

/** @param {{name: keyof typeof CLIENT_RULES}} props Also takes the props of `FormTextField`. */
export function ClientTextField({name, ...fieldProps}) {
  return (
    <FormTextField
      name={name}
      label={strings.clients.fields[name]}
      rules={CLIENT_RULES[name]}
      {...(!fieldProps.multiline && SINGLE_LINE_PROPS)}
      {...fieldProps}
    />
  );
}
