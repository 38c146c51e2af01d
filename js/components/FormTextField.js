import {useController} from 'react-hook-form';
import {TextField} from './TextField';

/**
 * A `TextField` bound to react-hook-form. A failed submit focuses the first invalid one, which scrolls to it.
 *
 * @param {{control: object, name: string, rules?: object}} props Also takes the props of `TextField`.
 */
export function FormTextField({control, name, rules, onBlur, ...textFieldProps}) {
  const {field, fieldState} = useController({control, name, rules});

  function handleBlur(event) {
    field.onBlur();
    onBlur?.(event);
  }

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={handleBlur}
      {...textFieldProps}
    />
  );
}
