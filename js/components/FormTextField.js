import {useImperativeHandle, useRef} from 'react';
import {useController} from 'react-hook-form';
import {useScrollToFocusedField} from './ScrollContent';
import {TextField} from './TextField';

/**
 * A `TextField` bound to react-hook-form. A failed submit focuses the first invalid one, which scrolls to it.
 *
 * @param {Pick<import('react-hook-form').UseControllerProps, 'control' | 'name' | 'rules'>} props Also takes the props
 *   of `TextField`.
 */
export function FormTextField({control, name, rules, onBlur, ...textFieldProps}) {
  const {field, fieldState} = useController({control, name, rules});
  const scrollToFocusedField = useScrollToFocusedField();
  const inputRef = useRef(null);

  // Focusing scrolls only when the focus moves.
  useImperativeHandle(field.ref, () => ({
    focus: () => (inputRef.current.isFocused() ? scrollToFocusedField() : inputRef.current.focus()),
  }));

  function handleBlur(event) {
    field.onBlur();
    onBlur?.(event);
  }

  return (
    <TextField
      ref={inputRef}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={handleBlur}
      {...textFieldProps}
    />
  );
}
