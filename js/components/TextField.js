import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {SPACING, TEXT_VARIANTS, useTheme} from '../theme';
import {Field, useInputFrameStyle} from './Field';
import {Text} from './Text';

function Affix({text}) {
  return (
    <Text variant="input" color="onSurfaceVariant">
      {text}
    </Text>
  );
}

/**
 * @param {object} props Also takes the props of `TextInput`, `ref` included.
 * @param {string} props.label
 * @param {string} [props.error]
 * @param {string} [props.prefix] Fixed text before the value, such as "@".
 * @param {string} [props.suffix] Fixed text after the value, such as a unit.
 * @param {number} [props.maxHeight] Past this height a multiline field scrolls instead of growing.
 */
export function TextField({label, error, prefix, suffix, maxHeight, style, onFocus, onBlur, ...inputProps}) {
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useInputFrameStyle({isFocused, hasError: Boolean(error)});

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} error={error} style={style}>
      <View style={frameStyle}>
        {prefix && <Affix text={prefix} />}
        <TextInput
          aria-label={label}
          cursorColor={colors.primary}
          placeholderTextColor={colors.onSurfaceVariant}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline, {maxHeight, color: colors.onSurface}]}
          {...inputProps}
        />
        {suffix && <Affix text={suffix} />}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: TEXT_VARIANTS.input.fontFamily,
    fontSize: TEXT_VARIANTS.input.fontSize,
  },
  multiline: {textAlignVertical: 'top'},
});
